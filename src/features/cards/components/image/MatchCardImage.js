import { View } from 'react-native';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { CARD_WIDTH } from '../../cardLayout';
import { CardCanvasContext, CardLayer, useCardCanvas } from './CardCanvas';
import { CardHeading } from './CardHeading';
import { CourtArt } from './CourtArt';
import { GoalsArt } from './GoalsArt';
import { ResultBand } from './ResultBand';
import { ShotsArt } from './ShotsArt';
import { StacksArt } from './StacksArt';
import { WicketsArt } from './WicketsArt';

const ART_BY_TYPE = {
  court: CourtArt,
  goals: GoalsArt,
  shots: ShotsArt,
  stacks: StacksArt,
  wickets: WicketsArt,
};

function Glow() {
  const { format, palette } = useCardCanvas();
  return (
    <CardLayer>
      <Defs>
        <RadialGradient id="card-glow">
          <Stop offset={0} stopColor={palette.glow} stopOpacity={palette.glowOpacity} />
          <Stop offset={0.55} stopColor={palette.glow} stopOpacity={palette.glowOpacity / 3} />
          <Stop offset={1} stopColor={palette.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse
        cx={230}
        cy={format.groundY}
        rx={230}
        ry={format.height * 0.42}
        fill="url(#card-glow)"
      />
    </CardLayer>
  );
}

/** `card` is the result of buildCardContent with `playerName`, `groupName` and `startsAt`. */
export function MatchCardImage({ ref, card, format, palette, width }) {
  const scale = width / CARD_WIDTH;
  const Art = ART_BY_TYPE[card.art.type];
  const style = {
    width,
    height: format.height * scale,
    backgroundColor: palette.fill,
    overflow: 'hidden',
  };

  return (
    <View ref={ref} collapsable={false} style={style}>
      <CardCanvasContext value={{ format, palette, scale }}>
        <Glow />
        <Art sport={card.sport} teamNames={card.teamNames} {...card.art} />
        <CardHeading card={card} />
        <ResultBand {...card.result} />
      </CardCanvasContext>
    </View>
  );
}
