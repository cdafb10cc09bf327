import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { AppBar, Column, LinkButton, Screen, ScreenFooter } from '../../../components';
import { cardPalettes } from '../../../theme/cardPalettes';
import { CARD_FORMATS, getExportSize } from '../cardLayout';
import { useCandidateSheet } from '../useCandidateSheet';
import { useCardActions } from '../useCardActions';
import { CardActions } from './CardActions';
import { CardNotices } from './CardNotices';
import { CardOptions } from './CardOptions';
import { CardPreview } from './CardPreview';
import { MatchCardImage } from './image/MatchCardImage';

function formatCardMessage({ playerName, summary }, match) {
  const playerText = [playerName, summary].filter(Boolean).join(', ');
  return `Player of the Match: ${playerText}. ${match.resultText}.`;
}

/** The card of a finished match, with its options and actions. */
export function CardEditor({ session, card }) {
  const [options, setOptions] = useState({ paletteKey: 'black', formatKey: 'post' });
  const format = CARD_FORMATS[options.formatKey];
  const imageProps = { card, format, palette: cardPalettes[options.paletteKey] };
  const size = getExportSize(format);
  const message = formatCardMessage(card, session.match);
  const viewRef = useRef(null);
  const actions = useCardActions({ session, viewRef, size, message });
  const openCandidateSheet = useCandidateSheet(session);

  return (
    <Column isFlexible style={styles.editor}>
      {/* A capture of the preview would be upscaled, so a full-size copy lies behind the screen. */}
      <View aria-hidden style={styles.exportLayer}>
        <MatchCardImage ref={viewRef} width={size.width / PixelRatio.get()} {...imageProps} />
      </View>
      <Screen
        header={
          <AppBar title="Match card" isModal>
            {session.roster.isCaptain && (
              <LinkButton
                label="Change player"
                icon="star-outline"
                isDisabled={actions.postProps.isLoading}
                onPress={() => openCandidateSheet()}
              />
            )}
          </AppBar>
        }
      >
        <CardNotices isSaveDenied={actions.isSaveDenied} uploadError={actions.uploadError} />
        <CardPreview label={`Match card. ${message}`} {...imageProps} />
        <ScreenFooter>
          <CardOptions options={options} onChange={setOptions} />
          <CardActions session={session} actions={actions} />
        </ScreenFooter>
      </Screen>
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { overflow: 'hidden' },
  exportLayer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
