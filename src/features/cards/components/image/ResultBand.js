import { View } from 'react-native';
import { Logo } from '../../../../components';
import { formatSpaces } from '../../../../utils/formatSpaces';
import { CARD_GUTTER, CARD_WIDTH } from '../../cardLayout';
import { useCardCanvas } from './CardCanvas';
import { CardText } from './CardText';

const BAND_INSET = 4;
const LOGO_SIZE = 34;
const LOGO_X = CARD_WIDTH - CARD_GUTTER - LOGO_SIZE;
const TEXT_WIDTH = LOGO_X - CARD_GUTTER - 12;

export function ResultBand({ title, detail }) {
  const { format, palette, scale } = useCardCanvas();
  const inset = palette.isBandInset ? BAND_INSET : 0;
  const centerY = (format.bandY + format.height - inset) / 2;
  const bandStyle = {
    position: 'absolute',
    top: format.bandY * scale,
    left: inset * scale,
    right: inset * scale,
    bottom: inset * scale,
    borderRadius: 2.5 * inset * scale,
    backgroundColor: palette.band,
  };
  const logoStyle = { position: 'absolute', left: LOGO_X * scale, top: (centerY - 25) * scale };

  return (
    <>
      <View style={bandStyle} />
      <CardText
        y={centerY - 11}
        size={20}
        weight={800}
        color={palette.bandTitle}
        maxWidth={TEXT_WIDTH}
      >
        {title}
      </CardText>
      <CardText
        y={centerY + 14}
        size={13}
        weight={500}
        color={palette.bandText}
        maxWidth={TEXT_WIDTH}
      >
        {formatSpaces(detail)}
      </CardText>
      <View style={logoStyle}>
        <Logo size={LOGO_SIZE * scale} isInverse={!palette.isBandInset} />
      </View>
      <CardText
        x={LOGO_X + LOGO_SIZE / 2}
        y={centerY + 18}
        align="center"
        size={12}
        color={palette.bandText}
      >
        Toli
      </CardText>
    </>
  );
}
