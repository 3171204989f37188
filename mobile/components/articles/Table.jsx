import { ScrollView, View } from 'react-native';

import { makeStyles } from '../../styles';
import { Text } from '../ui';

const NARROWEST = 56;
const MOST_LETTERS = 30;
const POINTS_PER_LETTER = 9;

const useStyles = makeStyles(({ colors, space }) => ({
  table: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.selected },
  cell: {
    padding: space.sm,
    borderBottomWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));

/** Wide enough for its longest word, and wider where that keeps a long cell from towering. */
function widthOf(cells) {
  const words = cells.flatMap((cell) => cell.split(' '));
  const longestWord = Math.max(...words.map(({ length }) => length));
  const usualLength = cells.join('').length / cells.length;
  const letters = Math.max(longestWord + 2, Math.min(Math.sqrt(2 * usualLength), MOST_LETTERS));
  return Math.max(NARROWEST, Math.round(letters * POINTS_PER_LETTER));
}

/** `rows` are lists of texts, the first being the header. It scrolls sideways when it must. */
const Table = ({ rows, label }) => {
  const styles = useStyles();
  const columns = Math.max(...rows.map(({ length }) => length));
  const widths = Array.from({ length: columns }, (_, at) => widthOf(rows.map((r) => r[at] ?? '')));
  return (
    <ScrollView horizontal tabIndex={0} role="group" aria-label={label}>
      <View role="table" style={styles.table}>
        {rows.map((cells, row) => (
          <View key={row} role="row" style={[styles.row, row === 0 && styles.header]}>
            {widths.map((width, column) => (
              <View
                key={column}
                role={row === 0 && cells[column] ? 'columnheader' : 'cell'}
                style={[styles.cell, { width }]}
              >
                <Text variant={row === 0 ? 'strong' : undefined} selectable>
                  {cells[column]}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

export default Table;
