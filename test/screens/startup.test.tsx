import { screen } from '@testing-library/react-native';

import { openTab, pressButtons, renderApp } from '../support/renderApp';
import { NORTH } from '../support/testServices';

it('asks for an update when the data is from a newer version', async () => {
  await renderApp({}, ({ fileStorage }) =>
    fileStorage.writeText('fields.json', '{"formatVersion":99}'),
  );

  expect(screen.getByText('Update Amaina')).toBeVisible();
});

it('opens the stored data on Retry after a read error', async () => {
  await renderApp({}, ({ fileStorage }) =>
    jest.spyOn(fileStorage, 'readText').mockRejectedValueOnce(new Error('EIO')),
  );

  await pressButtons('Retry');

  expect(await screen.findByText('Suitable')).toBeVisible();
});

it('says that a corrupt record was set aside, and shows the others', async () => {
  const text = JSON.stringify({ formatVersion: 1, data: [{ id: 'corrupt' }, NORTH] });
  await renderApp({}, ({ fileStorage }) => fileStorage.writeText('fields.json', text));

  expect(screen.getByText(/^1 saved item could not be read/)).toBeVisible();
  expect(screen.getByText('North')).toBeVisible();
});

it('shows the verdict and a warning when the disk is full', async () => {
  await renderApp({}, ({ fileStorage }) =>
    jest.spyOn(fileStorage, 'writeText').mockRejectedValue(new Error('ENOSPC')),
  );

  expect(screen.getByText('Suitable')).toBeVisible();
  expect(screen.getByText(/could not be saved on this phone/)).toBeVisible();
});

it('returns to Now on Retry after a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({}, (services) => {
    services.TileMap = () => {
      throw new Error('render failure');
    };
  });

  await openTab('Map');
  await pressButtons('Retry');

  expect(await screen.findByText('Suitable')).toBeVisible();
  consoleError.mockRestore();
});
