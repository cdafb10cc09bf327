import { Ellipse, G, Path } from 'react-native-svg';
import { CARD_WIDTH } from '../../cardLayout';
import { CardLayer, useCardCanvas } from './CardCanvas';
import { CardText } from './CardText';
import { CourtGround } from './Grounds';

const ROW_WIDTH = 312;
const MAX_STACK_WIDTH = 44;
const MAX_SEGMENT_HEIGHT = 26;
const LOSER_OPACITY = 0.62;

/** Returns each of `pairs` with its centre `x` and its two `stacks`. */
function layOutPairs(pairs) {
  const pairWidth = ROW_WIDTH / pairs.length;
  const width = Math.min(pairWidth * 0.3, MAX_STACK_WIDTH);
  return pairs.map(({ label, scores }, pairIndex) => {
    const x = (CARD_WIDTH - ROW_WIDTH) / 2 + (pairIndex + 0.5) * pairWidth;
    const stacks = scores.map((score, index) => ({
      score,
      width,
      x: x + (index - 0.5) * width * 1.3,
      isPlayerTeam: index === 0,
      hasLost: score < Math.max(...scores),
    }));
    return { label, x, width: pairWidth, stacks };
  });
}

/** Each segment is a trapezoid, like a shuttle in a tube. */
function buildStackPath({ score, width }, segmentHeight) {
  const taper = Math.min(segmentHeight * 0.35, width * 0.15);
  const height = segmentHeight * 0.8;
  const buildSegment = (_, index) =>
    `M${-width / 2} ${-index * segmentHeight - height}h${width}l${-taper} ${height}h${2 * taper - width}Z`;
  return Array.from({ length: score }, buildSegment).join('');
}

function ScoreStack({ stack, baseY, segmentHeight }) {
  const { palette } = useCardCanvas();
  const path = buildStackPath(stack, segmentHeight);
  return (
    <G transform={`translate(${stack.x} ${baseY})`}>
      <Ellipse cy={1} rx={stack.width * 0.6} ry={4} fill={palette.text} fillOpacity={0.16} />
      <Path d={path} fill={palette.fill} />
      <Path
        d={path}
        fill={stack.isPlayerTeam ? palette.accent : palette.secondary}
        fillOpacity={stack.hasLost ? LOSER_OPACITY : 1}
      />
    </G>
  );
}

/** Two stacks for each game or period, with one segment a point. The winner's is brighter. */
export function StacksArt({ pairs }) {
  const { format, palette } = useCardCanvas();
  const baseY = format.groundY + format.groundDepth * 0.76;
  const highScore = Math.max(...pairs.flatMap((pair) => pair.scores));
  const segmentHeight = Math.min((baseY - format.stackTopY) / highScore, MAX_SEGMENT_HEIGHT);
  const columns = layOutPairs(pairs);
  const stacks = columns.flatMap((column) => column.stacks);

  return (
    <>
      <CardLayer>
        <CourtGround />
        {stacks.map((stack, index) => (
          <ScoreStack key={index} stack={stack} baseY={baseY} segmentHeight={segmentHeight} />
        ))}
      </CardLayer>
      {stacks.map(({ x, width, score, isPlayerTeam, hasLost }, index) => (
        <CardText
          key={index}
          x={x}
          y={baseY - score * segmentHeight - 15}
          align="center"
          size={hasLost ? 19 : 26}
          weight={hasLost ? 500 : 800}
          maxWidth={width * 1.1}
          color={isPlayerTeam ? palette.accent : palette.text}
        >
          {score}
        </CardText>
      ))}
      {columns.map(({ label, x, width }) => (
        <CardText
          key={label}
          x={x}
          y={format.legendY}
          align="center"
          size={11}
          tracking={0.9}
          maxWidth={width - 8}
          color={palette.textSubtle}
        >
          {label.toUpperCase()}
        </CardText>
      ))}
    </>
  );
}
