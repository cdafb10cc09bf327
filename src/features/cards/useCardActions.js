import { useState } from 'react';
import { useErrorToast, useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useUploadCardMutation } from './cardsApi';
import { useGalleryPermission } from './useGalleryPermission';
import { usePostMatch } from './usePostMatch';

/** Returns `{ isLoading, onPress }` for a button that runs `action`. A rejection shows a toast. */
function useButtonAction(action, failureMessage) {
  const showErrorToast = useErrorToast();
  const [isLoading, setIsLoading] = useState(false);

  async function handlePress() {
    setIsLoading(true);
    await action().catch(() => showErrorToast(failureMessage));
    setIsLoading(false);
  }

  return { isLoading, onPress: handlePress };
}

/**
 * Returns the button props that share, save and post the card in `viewRef`, at `size` in pixels.
 * Each action captures the view itself, so a slow or failed upload blocks neither of the others.
 */
export function useCardActions({ session, viewRef, size, message }) {
  const { gallery, share, viewCapture } = useServices();
  const showToast = useToast();
  const permission = useGalleryPermission();
  const postMatch = usePostMatch(session);
  const [uploadCard, { error: uploadError }] = useUploadCardMutation();

  async function shareCard() {
    const dataUri = await viewCapture.captureDataUri(viewRef, size);
    await share.shareImage({ dataUri, fileName: 'toli-match-card', message });
  }

  async function saveCard() {
    if (!(await permission.requestAccess())) return;
    const fileUri = await viewCapture.captureFile(viewRef, size);
    await gallery.saveImage(fileUri).finally(() => viewCapture.releaseFile(fileUri));
    showToast({ message: 'Saved to your gallery' });
  }

  async function postCard() {
    const dataUri = await viewCapture.captureDataUri(viewRef, size);
    const { data: media } = await uploadCard({ matchId: session.match.id, dataUri });
    if (media) postMatch({ mediaId: media.id, url: media.url });
  }

  return {
    shareProps: useButtonAction(shareCard, 'Couldn’t share the card. Try again.'),
    saveProps: useButtonAction(saveCard, 'Couldn’t save the card. Check your phone’s storage.'),
    postProps: useButtonAction(postCard, 'Couldn’t make the card. Try again.'),
    isSaveDenied: permission.isDenied,
    uploadError,
  };
}
