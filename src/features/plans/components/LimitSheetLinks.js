import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { LinkButton, Row, useSheet } from '../../../components';

/** The last row of a limit sheet. Compare plans opens Plans with `plan` selected. */
export function LimitSheetLinks({ plan }) {
  const navigation = useNavigation();
  const { closeAllSheets, closeSheet } = useSheet();

  function handleCompare() {
    closeAllSheets();
    navigation.navigate('Plans', { plan });
  }

  return (
    <Row>
      <LinkButton label="Not now" color="textSubtle" style={styles.link} onPress={closeSheet} />
      <LinkButton
        label="Compare plans"
        color="textDefault"
        style={styles.link}
        onPress={handleCompare}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
