import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Column, Icon, Text, Touchable, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, radius, sizes, spacing, useTheme } from '../../../theme';
import { buildDuesLink, formatDuesAmount, formatDuesArithmetic } from '../dueText';

const MIN_TALL_WINDOW_HEIGHT = 740;
// The length of "₹9,999". A longer amount does not fit on a narrow phone in `scoreLg`.
const MAX_LARGE_AMOUNT_LENGTH = 6;

/** The amount of `dues` with its arithmetic, a QR code that pays it, and the UPI ID to copy. */
export function UpiDetails({ dues }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const showToast = useToast();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const amount = formatDuesAmount(dues);
  const { collectorUpiId } = dues[0];

  function copyUpiId() {
    clipboard.setText(collectorUpiId);
    showToast({ message: 'UPI ID copied', icon: 'content-copy' });
  }

  return (
    <Column align="center">
      <Text variant={isTall && amount.length <= MAX_LARGE_AMOUNT_LENGTH ? 'scoreLg' : 'display'}>
        {amount}
      </Text>
      <Text color="textSubtle" align="center">
        {formatDuesArithmetic(dues)}
      </Text>
      <View accessible role="img" aria-label={`QR code to pay ${amount}`} style={styles.code}>
        <QRCode
          value={buildDuesLink(dues)}
          size={isTall ? 172 : 132}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <Touchable
        aria-label={`Copy UPI ID ${collectorUpiId}`}
        style={styles.upiId}
        onPress={copyUpiId}
      >
        <Text variant="bodyStrong" style={styles.upiIdText}>
          {collectorUpiId}
        </Text>
        <Icon name="content-copy" size={18} color="textSubtle" />
      </Touchable>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  code: {
    marginTop: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  upiId: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  upiIdText: { flexShrink: 1 },
}));
