import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  type AssetCells,
  type AssetColumn,
  COLUMN_TITLES,
} from '@home-equipment/data/csv/columns';
import type { RowError } from '@home-equipment/data/csv/import-assets';

import AppText from '@app/components/AppText';
import Input from '@app/components/Input';
import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

/** The grid's columns, with the hint that the first row shows. */
const HINTS = {
  brand: 'Required',
  model: 'Required',
  systemType: 'Furnace…',
  serial: undefined,
  module: 'HVAC…',
  place: 'Attic…',
  installDate: 'YYYY-MM-DD',
} satisfies AssetCells;
const COLUMNS = Object.keys(HINTS) as (keyof typeof HINTS)[];
const CELL_WIDTH = 132;

interface Props {
  rows: AssetCells[];
  errors: RowError[];
  /** Scrolled into sight each time that this object changes. */
  reveal?: { column?: AssetColumn };
  onChange: (index: number, cells: AssetCells) => void;
}

export default function AssetGrid({
  rows,
  errors,
  reveal,
  onChange,
}: Props): ReactElement {
  const { colors, washes } = useTheme();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    const at = COLUMNS.findIndex(column => column === reveal?.column);
    if (at >= 0) scroller.current?.scrollTo({ x: at * CELL_WIDTH });
  }, [reveal]);
  const isWrong = (row: number, column: AssetColumn): boolean =>
    errors.some(
      error =>
        error.row === row && error.problems.some(one => one.column === column),
    );
  return (
    <ScrollView ref={scroller} horizontal keyboardShouldPersistTaps="handled">
      <View>
        <View style={styles.row}>
          <View style={styles.number} />
          {COLUMNS.map(column => (
            <AppText
              key={column}
              variant="subhead"
              tone="neutral"
              style={[styles.cell, styles.heading]}
            >
              {COLUMN_TITLES[column]}
            </AppText>
          ))}
        </View>
        {rows.map((cells, index) => (
          <View key={index} style={styles.row}>
            <AppText
              variant="subhead"
              tone="neutral"
              centered
              style={styles.number}
            >
              {index + 1}
            </AppText>
            {COLUMNS.map(column => {
              const isCode = column === 'model' || column === 'serial';
              const wrong = isWrong(index + 1, column);
              return (
                <Input
                  key={column}
                  label={`${COLUMN_TITLES[column]}, row ${index + 1}`}
                  aria-invalid={wrong}
                  autoCorrect={false}
                  autoCapitalize={isCode ? 'characters' : 'words'}
                  mono={isCode && Boolean(cells[column])}
                  placeholder={index === 0 ? HINTS[column] : undefined}
                  value={cells[column] ?? ''}
                  onChangeText={text =>
                    onChange(index, { ...cells, [column]: text })
                  }
                  style={[
                    styles.cell,
                    styles.input,
                    { borderColor: colors.separator },
                    wrong && { backgroundColor: washes.danger },
                  ]}
                />
              );
            })}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { width: 36 },
  cell: { width: CELL_WIDTH, paddingLeft: 8, paddingRight: 8 },
  heading: { paddingVertical: 10 },
  input: {
    borderTopWidth: METRICS.hairline,
    borderLeftWidth: METRICS.hairline,
  },
});
