import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ i18n: { language: 'en' } }) }));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker(onChange = jest.fn()) {
  return (
    <DatePicker
      value="2000-01-01"
      minimumDate="1900-01-01"
      maximumDate="2027-01-01"
      onChange={onChange}
      onClose={jest.fn()}
    />
  );
}

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    openDialog.mockClear();
  });

  test('a re-render does not reopen the dialog', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('the confirmed date is reported in the phone’s time zone', () => {
    const onChange = jest.fn();
    render(createPicker(onChange));

    openDialog.mock.calls[0][0].onValueChange({}, new Date(1996, 1, 29, 0, 5));

    expect(onChange).toHaveBeenCalledWith('1996-02-29');
  });
});
