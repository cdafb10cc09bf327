import { NameSheet } from '../../../components';
import { buildTextField } from '../../../utils/formFields';
import { MAX_TEAM_NAME_LENGTH } from '../lineupSides';

function buildSchema(opponentName) {
  return buildTextField('Give the team a name.', MAX_TEAM_NAME_LENGTH).test(
    'unique',
    'The other team has that name.',
    (name) => name.toLowerCase() !== opponentName.toLowerCase(),
  );
}

export function TeamNameSheet({ name, opponentName, onSave }) {
  return (
    <NameSheet
      title="Rename team"
      label="Team name"
      selectTextOnFocus
      schema={buildSchema(opponentName)}
      initialName={name}
      onSubmit={onSave}
    />
  );
}
