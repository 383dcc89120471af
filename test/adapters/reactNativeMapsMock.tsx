import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The returned mock records one call per render. */
function createComponentMock(handle: object) {
  return jest.fn(function ComponentMock({
    ref,
    children,
  }: {
    ref?: Ref<object>;
    children?: ReactNode;
  }) {
    useImperativeHandle(ref, () => handle);
    return <View>{children}</View>;
  });
}

export const animateToRegion = jest.fn();
export const redrawMarker = jest.fn();

export const moduleMock = {
  __esModule: true,
  default: createComponentMock({ animateToRegion }),
  Marker: createComponentMock({ redraw: redrawMarker }),
  Polygon: createComponentMock({}),
  PROVIDER_GOOGLE: 'google',
};
