import { getDocumentAsync } from 'expo-document-picker';
import { Linking, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { ParcelMap } from './fakes/ParcelMap';
import type { FakeServices } from './fakes/services';
import { TimeStepper } from './fakes/TimeStepper';
import type { Sharing } from '../src/core/sharing';

const IMAGE_WIDTH = 1080;

/** A browser downloads the file; a phone opens its share sheet with `text`. */
async function deliverFile(fileName: string, uri: string, text: string): Promise<void> {
  if (Platform.OS === 'web') {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  } else {
    await Share.share({ message: text });
  }
}

/** In a browser the capture garbles text under a scaled ancestor, so it reads a detached copy. */
const captureView: Sharing['captureView'] = async (view, { width, height }) => {
  if (Platform.OS !== 'web') return captureRef(view, { result: 'data-uri' });

  const scale = IMAGE_WIDTH / width;
  const copy = (view as unknown as HTMLElement).cloneNode(true) as HTMLElement;
  copy.style.cssText += `width: ${width}px; transform: scale(${scale}); transform-origin: 0 0`;
  const frame = document.body.appendChild(document.createElement('div'));
  frame.style.cssText = `position: absolute; top: 0; right: 100%; width: ${IMAGE_WIDTH}px; height: ${height * scale}px`;
  frame.append(copy);
  return captureRef(frame, { result: 'data-uri' }).finally(() => frame.remove());
};

/** Makes the fakes usable by hand: real files go in and out, and the map and time picker draw. */
export function connectToHost(services: FakeServices): void {
  services.TileMap = ParcelMap;
  services.TimePicker = TimeStepper;
  services.deviceLocale.preferences.languageCodes = [
    new Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2),
  ];
  services.system.openUrl = (url) => Linking.openURL(url);
  services.sharing.captureView = captureView;
  services.sharing.shareImage = ({ uri, text }) => deliverFile('amaina-report.png', uri, text);
  services.sharing.shareFile = ({ fileName, mimeType, text }) =>
    deliverFile(fileName, `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`, text);
  services.filePicker.pickFile = async () => {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const readBytes = async () => new Uint8Array(await (await fetch(asset.uri)).arrayBuffer());
    return { name: asset.name, sizeBytes: asset.size ?? 0, readBytes };
  };
}
