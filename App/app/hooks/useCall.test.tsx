import { Linking } from 'react-native';

import { renderHook } from '@testing-library/react-native';

import useCall from './useCall';

jest.mock('./useToast', () => () => () => {});

test.each([
  ['(612) 555-0100', 'tel:6125550100'],
  ['+1 612.555.0100 ext. 12', 'tel:+16125550100'],
  ['612-555-0100 x204', 'tel:6125550100'],
  ['Alex 612-555-0100', 'tel:6125550100'],
])('%s dials %s', async (phone, link) => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderHook(useCall).result.current(phone);
  expect(open).toHaveBeenLastCalledWith(link);
});
