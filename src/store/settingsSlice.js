import { createAction, createReducer } from '@reduxjs/toolkit';

/** The payload is `system`, `light` or `dark`. */
export const themePreferenceChanged = createAction('settings/themePreferenceChanged');

/** The payload selects the shots that open the wagon wheel: `boundaries`, `scoring_shots` or `never`. */
export const shotPromptChanged = createAction('settings/shotPromptChanged');

/** This phone's settings. A stored `installationId` replaces `newInstallationId` on rehydration. */
export function createSettingsReducer(newInstallationId) {
  const initialSettings = {
    themePreference: 'system',
    shotPrompt: 'boundaries',
    installationId: newInstallationId,
  };
  return createReducer(initialSettings, (builder) => {
    builder
      .addCase(themePreferenceChanged, (settings, { payload }) => {
        settings.themePreference = payload;
      })
      .addCase(shotPromptChanged, (settings, { payload }) => {
        settings.shotPrompt = payload;
      });
  });
}

export const selectThemePreference = (state) => state.settings.themePreference;

export const selectShotPrompt = (state) => state.settings.shotPrompt;

/** With the user's id, this identifies the holder of a scoring lock. */
export const selectInstallationId = (state) => state.settings.installationId;
