import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import Svg, { Path } from 'react-native-svg';
import { Column, Icon } from '../../../components';
import { createStyles, radius, useTheme } from '../../../theme';

const MAX_SIZE = 280;
const CORNERS_PATH =
  'M1 20V11A10 10 0 0 1 11 1H20M80 1H89A10 10 0 0 1 99 11V20M99 80V89A10 10 0 0 1 89 99H80M20 99H11A10 10 0 0 1 1 89V80';

/** Frames `children`, the camera's image. Without one, it shows `icon` over a faint QR pattern. */
export function Viewfinder({ icon, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const size = Math.min(useWindowDimensions().height / 3, MAX_SIZE);

  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
      {children ? (
        <View style={styles.camera}>{children}</View>
      ) : (
        <>
          <QrCode
            value="upi://pay?pa=name@bank"
            size={size * 0.8}
            color={colors.border}
            backgroundColor={colors.transparent}
          />
          <Column align="center" justify="center" style={styles.badge}>
            <Icon name={icon} size={40} color="onInverse" />
          </Column>
        </>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  camera: { width: '90%', height: '90%', borderRadius: radius.lg, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    width: 104,
    height: 104,
    borderRadius: radius.pill,
    borderWidth: 8,
    borderColor: colors.background,
    backgroundColor: colors.inverse,
  },
}));
