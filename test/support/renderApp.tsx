import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestServices, type TestSetup } from './testServices';
import type { FakeServices } from '../../dev/fakes/services';
import { TimeStepper } from '../../dev/fakes/TimeStepper';
import { App } from '../../src/App';
import type { BaseMapProps } from '../../src/core/baseMap';
import type { Services } from '../../src/core/services';
import type { Coordinates } from '../../src/domain/coordinates';
import { createRuntime } from '../../src/runtime/createRuntime';

type Element = ReturnType<typeof screen.getByRole>;
type Role = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'link';

const SLIDER_WIDTH = 300;
const STEP_COUNT = 4;
/** Enough fake time for a save, a refresh, and the queries and list batches that follow them. */
const SETTLE_MS = 100;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

/** Exposes the map's props, so that tests can tap coordinates and read the markers. */
function TileMapStub({ markers, onReady, onPress, onLongPress }: BaseMapProps) {
  const handlers = { onMapPress: onPress, onMapLongPress: onLongPress };
  return (
    <View testID="tile-map" ref={() => onReady()} {...handlers}>
      {markers.map(({ id, accessibilityLabel }) => (
        <View key={id} aria-label={accessibilityLabel} />
      ))}
    </View>
  );
}

/** Each `act` flushes the effects of the previous one, which can start more timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / STEP_COUNT));
  }
}

export const waitUntilSettled = () => advanceTime(SETTLE_MS);

/** Starts the app on whatever `services` hold. Calling it again is a restart. */
export async function startApp(services: Services) {
  const runtime = createRuntime({ ...services, TimePicker: TimeStepper });
  const { unmount } = render(<App runtime={runtime} />);
  await screen.findAllByRole('button');
  await waitUntilSettled();
  return { runtime, stores: runtime.stores, closeApp: unmount };
}

export async function renderApp(
  setup?: TestSetup,
  configureServices?: (services: FakeServices) => unknown,
) {
  const services = await createTestServices(setup);
  services.TileMap = TileMapStub;
  await configureServices?.(services);
  return { services, ...(await startApp(services)) };
}

/** What a screen reader says for `element`: its label, or else its texts joined by spaces. */
function getSpokenName(element: Element | string): string {
  if (typeof element === 'string') return element;
  if (element.props['aria-hidden']) return '';
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  return label ?? element.children.map(getSpokenName).filter(Boolean).join(' ');
}

export function listControlNames(role: Role): string[] {
  return screen
    .queryAllByRole(role)
    .map((element) => getSpokenName(element).replaceAll('\u00A0', ' '));
}

/** A string matches the start of the name. The last match is the one in an open sheet. */
export function findControl(role: Role, name: string | RegExp): Promise<Element> {
  return waitFor(() => {
    const names = listControlNames(role);
    const index = names.findLastIndex((text) =>
      typeof name === 'string' ? text.startsWith(name) : name.test(text),
    );
    if (index < 0) throw new Error(`No ${role} is named ${name}; found: ${names.join(' | ')}`);
    return screen.getAllByRole(role)[index]!;
  });
}

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(await findControl(role, name));
  await waitUntilSettled();
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

/** Two taps with no render between them. */
export async function doubleTapButton(name: string): Promise<void> {
  const button = await findControl('button', name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitUntilSettled();
}

export const openTab = (name: string) => pressControl('tab', name);

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitUntilSettled();
}

export async function openFieldEditor(name = 'North'): Promise<void> {
  await openTab('Fields');
  await pressButtons(`Options for ${name}`, 'Edit field');
}

export async function tapMap(point: Coordinates, event: 'mapPress' | 'mapLongPress' = 'mapPress') {
  fireEvent(await screen.findByTestId('tile-map'), event, point);
  await waitUntilSettled();
}

/** `fraction` is the drop position along the slider; above 1 is past its end. */
export async function dragSlider(fraction: number): Promise<void> {
  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: SLIDER_WIDTH } },
  });
  await waitUntilSettled();
  fireGestureHandler(getByGestureTestId('time-slider'), [
    { state: State.BEGAN, x: 0 },
    { state: State.END, x: fraction * SLIDER_WIDTH },
  ]);
  await waitUntilSettled();
}
