import { useAction } from './useAction';
import { useRuntime } from './useRuntime';

export function useOpenUrl(): (url: string) => void {
  const { system } = useRuntime().services;
  const [openUrl] = useAction((url: string) => system.openUrl(url), 'errors.openFailed');
  return openUrl;
}
