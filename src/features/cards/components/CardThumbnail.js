import { Image, StyleSheet } from 'react-native';
import { Column, Icon } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, radius } from '../../../theme';
import { CARD_FORMATS, CARD_WIDTH } from '../cardLayout';

/** A posted card. The icon under it shows while it loads, and if it cannot be loaded. */
export function CardThumbnail({ url, width }) {
  const styles = useStyles();
  const { apiUrl } = useServices();
  return (
    <Column aria-hidden align="center" justify="center" style={[styles.frame, { width }]}>
      <Icon name="star-outline" size={width / 2.5} color="borderStrong" />
      <Image
        source={{ uri: apiUrl + url }}
        resizeMode="contain"
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    aspectRatio: CARD_WIDTH / CARD_FORMATS.post.height,
    borderRadius: radius.xs,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
