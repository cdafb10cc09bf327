import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../../components';
import { spacing, typography } from '../../../../theme';
import { useColumnScale } from '../../../../utils/useColumnScale';

/**
 * `children` fill the first cell. `columns` is `[{ title, width, isEmphasized, getValue }]`, and
 * each shows `getValue(figures)`, or its title when there are no `figures`.
 */
export function TableRow({ columns, figures, children }) {
  const scale = useColumnScale();
  return (
    <Row role="row" accessible gap="none" justify="flex-end" isWrapped style={styles.row}>
      <Column style={styles.firstCell}>{children}</Column>
      <Row gap="none">
        {columns.map(({ title, width, isEmphasized, getValue }) => (
          <Text
            key={title}
            variant={figures ? 'body' : 'label'}
            color={figures && isEmphasized ? 'textDefault' : 'textSubtle'}
            weight={figures && isEmphasized ? 700 : undefined}
            align="right"
            isTabular
            maxFontSizeMultiplier={typography.label.maxScale}
            style={{ width: width * scale }}
          >
            {figures ? getValue(figures) : title}
          </Text>
        ))}
      </Row>
    </Row>
  );
}

export function TableHeader({ title, columns }) {
  return (
    <TableRow columns={columns}>
      <Text variant="label" color="textSubtle">
        {title}
      </Text>
    </TableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, alignContent: 'center', paddingVertical: spacing.xs },
  // When enlarged columns leave less than this width, they wrap to a second line.
  firstCell: { width: 100, flexGrow: 1 },
});
