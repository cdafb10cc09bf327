import moment from 'moment';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { ChartLabel, useChartWidth } from '../../../../components';
import { radius, useTheme } from '../../../../theme';
import { formatDate } from '../../../../utils/dates';

const PLOT_HEIGHT = 98;
const AXIS_HEIGHT = 32;
const LABEL_HEIGHT = 24;
const BAR_GAP = 7;
const MIN_SLOT_COUNT = 4;

function Bar({ width, height, color }) {
  const { colors } = useTheme();
  return (
    <Rect
      y={PLOT_HEIGHT - height}
      width={width}
      height={height}
      rx={radius.xs}
      fill={colors[color]}
    />
  );
}

/** The track behind the bar is the game's player cap. `unitHeight` is the height of one player. */
function GameColumn({ game, x, width, unitHeight, hasMonthLabel }) {
  const attendeeCount = game.attendeeIds.length;
  const barHeight = attendeeCount * unitHeight;
  const isLabelInside = barHeight >= LABEL_HEIGHT;
  const labelProps = { x: width / 2, textAnchor: 'middle' };

  return (
    <G transform={`translate(${x} 0)`}>
      <Bar width={width} height={(game.playerCap ?? 0) * unitHeight} color="surfaceMuted" />
      <Bar width={width} height={barHeight} color="primary" />
      <ChartLabel
        {...labelProps}
        y={PLOT_HEIGHT - barHeight + (isLabelInside ? 17 : -5)}
        color={isLabelInside ? 'onPrimary' : 'textDefault'}
        fontSize={13}
        weight={700}
      >
        {String(attendeeCount)}
      </ChartLabel>
      <ChartLabel {...labelProps} y={PLOT_HEIGHT + 16}>
        {moment(game.startsAt).format('D')}
      </ChartLabel>
      {hasMonthLabel && (
        <ChartLabel {...labelProps} y={PLOT_HEIGHT + 29} weight={700}>
          {moment(game.startsAt).format('MMM')}
        </ChartLabel>
      )}
    </G>
  );
}

export function AttendanceChart({ games }) {
  const width = useChartWidth();
  const slotWidth = (width + BAR_GAP) / Math.max(games.length, MIN_SLOT_COUNT);
  const counts = games.flatMap((game) => [game.attendeeIds.length, game.playerCap ?? 0]);
  const gameTexts = games.map(
    (game) => `${game.attendeeIds.length} on ${formatDate(game.startsAt)}`,
  );

  return (
    <View accessible role="img" aria-label={`Players: ${gameTexts.join(', ')}`}>
      <Svg width={width} height={PLOT_HEIGHT + AXIS_HEIGHT}>
        {games.map((game, index) => (
          <GameColumn
            key={game.id}
            game={game}
            x={index * slotWidth}
            width={slotWidth - BAR_GAP}
            unitHeight={PLOT_HEIGHT / Math.max(1, ...counts)}
            hasMonthLabel={
              index === 0 || !moment(game.startsAt).isSame(games[index - 1].startsAt, 'month')
            }
          />
        ))}
      </Svg>
    </View>
  );
}
