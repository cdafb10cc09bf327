import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

function getUploadMessage(error) {
  return error.code === 'network_error' ? 'You can still share the card.' : getErrorMessage(error);
}

export function CardNotices({ isSaveDenied, uploadError }) {
  const { linking } = useServices();
  return (
    <>
      {isSaveDenied && (
        <Banner
          tone="warning"
          icon="image-off-outline"
          title="Save needs photo access."
          message="Open Settings"
          onPress={() => linking.openSettings()}
        />
      )}
      {uploadError && (
        <Banner
          tone="danger"
          icon="cloud-off-outline"
          title="Couldn’t post."
          message={getUploadMessage(uploadError)}
        />
      )}
    </>
  );
}
