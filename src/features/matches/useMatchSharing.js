import { formatFixture } from '@toli/domain';
import { getErrorMessage } from '../../api/errorMessages';
import { useErrorToast, useSheet, useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useCreateLiveLinkMutation, useRevokeLiveLinkMutation } from './matchesApi';
import { formatScorecardMessage } from './scorecardMessage';

/** Returns the actions that send a match to people outside the app. */
export function useMatchSharing(session) {
  const { match } = session;
  const { share } = useServices();
  const { closeAllSheets } = useSheet();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [createLink] = useCreateLiveLinkMutation();
  const [revokeLink] = useRevokeLiveLinkMutation();

  async function shareScorecard() {
    await closeAllSheets();
    await share.shareText(formatScorecardMessage(session));
  }

  async function shareLiveLink() {
    const [{ data, error }] = await Promise.all([createLink(match.id), closeAllSheets()]);
    if (error) showErrorToast(getErrorMessage(error));
    else await share.shareText(`Follow ${formatFixture(match)} on Toli: ${data.url}`);
  }

  async function revokeLiveLink() {
    const { error } = await revokeLink(match.id);
    if (error) showErrorToast(getErrorMessage(error));
    else showToast({ message: 'The live link no longer works' });
  }

  return { shareScorecard, shareLiveLink, revokeLiveLink };
}
