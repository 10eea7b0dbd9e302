import { useEffect, type ComponentType } from 'react';

import type { DatePickerProps } from '../../src/platform/DatePicker';

export interface StandInDatePicker {
  /** Renders nothing, so that Node can load it without React Native. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Returns the props of the mounted picker. Throws when none is mounted. */
  getOpenPicker(): DatePickerProps;
}

export function createStandInDatePicker(): StandInDatePicker {
  let openPicker: DatePickerProps | null = null;

  function DatePicker(props: DatePickerProps): null {
    useEffect(() => {
      openPicker = props;
      return () => {
        openPicker = null;
      };
    }, [props]);
    return null;
  }

  return {
    DatePicker,
    getOpenPicker() {
      if (!openPicker) throw new Error('No DatePicker is mounted');
      return openPicker;
    },
  };
}
