import { createAction, createReducer } from '@reduxjs/toolkit';

/** The payload is `system`, `light` or `dark`. */
export const themePreferenceChanged = createAction('settings/themePreferenceChanged');

/** This phone's settings. A stored `installationId` replaces `newInstallationId` on rehydration. */
export function createSettingsReducer(newInstallationId) {
  return createReducer(
    { themePreference: 'system', installationId: newInstallationId },
    (builder) => {
      builder.addCase(themePreferenceChanged, (settings, { payload }) => {
        settings.themePreference = payload;
      });
    },
  );
}

export const selectThemePreference = (state) => state.settings.themePreference;

/** With the user's id, this identifies the holder of a scoring lock. */
export const selectInstallationId = (state) => state.settings.installationId;
