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
    <Row role="row" accessible gap="none" style={styles.row}>
      <Column isFlexible>{children}</Column>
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

const styles = StyleSheet.create({ row: { minHeight: 32, paddingVertical: spacing.xs } });
