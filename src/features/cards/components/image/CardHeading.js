import { formatFullDate } from '../../../../utils/dates';
import { CARD_GUTTER, CARD_WIDTH, splitNameLines } from '../../cardLayout';
import { CardLayer, useCardCanvas } from './CardCanvas';
import { CardSpan, CardText } from './CardText';
import { Star } from './Star';

// From Devanagari to Malayalam. Tracking breaks their joined letters, and their marks are tall.
const INDIC_SCRIPT_PATTERN = /[\u0900-\u0d7f]/;
// Outfit has none of these letters, and its fallback has the regular weight.
const INDIC_NAME_STYLE = { fontFamily: 'System', fontWeight: '800' };

const NAME_SIZES = { latin: 54, indic: 40, twoLines: 25 };
// A slash descends below the digits, and at full size it would touch the caption.
const SLASHED_FIGURE_FACTOR = 0.84;
const NOT_OUT_MARK = '*';

function Header({ groupName, startsAt }) {
  const { format, palette } = useCardCanvas();
  const textProps = { y: format.headerY, size: 11, color: palette.textSubtle };
  return (
    <>
      <CardText
        {...textProps}
        maxWidth={230}
        tracking={INDIC_SCRIPT_PATTERN.test(groupName) ? 0 : 0.9}
      >
        {groupName.toUpperCase()}
      </CardText>
      <CardText {...textProps} x={CARD_WIDTH - CARD_GUTTER} align="right" tracking={0.9}>
        {formatFullDate(startsAt).toUpperCase()}
      </CardText>
    </>
  );
}

function PlayerName({ name }) {
  const { format } = useCardCanvas();
  const lines = splitNameLines(name.toUpperCase());
  const isIndic = INDIC_SCRIPT_PATTERN.test(name);
  const lineSize = isIndic ? NAME_SIZES.indic : NAME_SIZES.latin;
  const size = lines.length === 1 ? lineSize : NAME_SIZES.twoLines;
  const firstY = format.nameY - ((lines.length - 1) * size) / 2;
  return lines.map((line, index) => (
    <CardText
      key={index}
      y={firstY + index * size}
      size={size}
      weight={800}
      style={isIndic && INDIC_NAME_STYLE}
    >
      {line}
    </CardText>
  ));
}

/** `isInline` puts the caption beside the figure, for art that takes the card's whole width. */
function Headline({ figure, caption, isInline }) {
  const { format, palette } = useCardCanvas();
  const figureProps = { weight: 800, color: palette.accent };
  if (isInline || !figure) {
    return (
      <CardText {...figureProps} y={format.figureY - 12} size={format.figureSize * 0.75}>
        {figure}
        <CardSpan size={21}>{figure ? `  ${caption}` : caption}</CardSpan>
      </CardText>
    );
  }
  const size = format.figureSize * (figure.includes('/') ? SLASHED_FIGURE_FACTOR : 1);
  return (
    <>
      <CardText
        {...figureProps}
        y={format.figureY}
        size={size}
        maxWidth={186}
        superscript={figure.endsWith(NOT_OUT_MARK) && NOT_OUT_MARK}
      >
        {figure.replace(NOT_OUT_MARK, '')}
      </CardText>
      <CardText y={format.captionY} size={21} maxWidth={170}>
        {caption}
      </CardText>
    </>
  );
}

export function CardHeading({ card }) {
  const { format, palette } = useCardCanvas();
  return (
    <>
      <Header groupName={card.groupName} startsAt={card.startsAt} />
      <CardLayer>
        <Star x={CARD_GUTTER + 7} y={format.titleY + 0.5} radius={7.5} color={palette.accent} />
      </CardLayer>
      <CardText
        x={CARD_GUTTER + 20}
        y={format.titleY}
        size={13}
        tracking={1.4}
        color={palette.accent}
      >
        PLAYER OF THE MATCH
      </CardText>
      <PlayerName name={card.playerName} />
      <Headline {...card.headline} isInline={card.art.type === 'stacks'} />
    </>
  );
}
