import { lightFormat } from 'date-fns/lightFormat';
import type { CSSProperties, ReactNode } from 'react';

import { COLORS } from '@/constants/theme';
import type { DateTimeInputProps } from '@/device/device-services';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const TEXT_STYLE: CSSProperties = { padding: '0 14px', font: '16px WorkSans_400Regular' };
const INPUT_STYLE: CSSProperties = { position: 'absolute', inset: 0, width: '100%', opacity: 0 };

/** Looks like the phone's field, with the browser's own picker invisibly on top. */
export function DateTimeInput({
  mode,
  label,
  value,
  displayText,
  colorScheme,
  onChange,
}: DateTimeInputProps): ReactNode {
  function changeValue(text: string): void {
    const parts = {
      date: lightFormat(value, PATTERN_BY_MODE.date),
      time: lightFormat(value, PATTERN_BY_MODE.time),
      [mode]: text,
    };
    const date = new Date(`${parts.date}T${parts.time}`);
    if (!Number.isNaN(date.getTime())) onChange(date);
  }

  return (
    <>
      <span style={{ ...TEXT_STYLE, color: COLORS[colorScheme].text }}>{displayText}</span>
      <input
        type={mode}
        aria-label={label}
        value={lightFormat(value, PATTERN_BY_MODE[mode])}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => changeValue(event.currentTarget.value)}
        style={INPUT_STYLE}
      />
    </>
  );
}
