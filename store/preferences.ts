import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@chulgo/domain';
import { languageFor } from '../i18n';

interface PreferencesState {
  /** `null` follows the device. */
  chosenLanguage: Language | null;
  deviceLanguage: Language;
}

const initialState: PreferencesState = {
  chosenLanguage: null,
  deviceLanguage: 'en',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language | null>) {
      state.chosenLanguage = payload;
    },
    deviceLanguagesRead(state, { payload: tags }: PayloadAction<string[]>) {
      state.deviceLanguage = languageFor(tags);
    },
  },
  selectors: {
    selectChosenLanguage: state => state.chosenLanguage,
    selectLanguage: state => state.chosenLanguage ?? state.deviceLanguage,
  },
});

export const { languageChosen, deviceLanguagesRead } = preferencesSlice.actions;
export const { selectChosenLanguage, selectLanguage } =
  preferencesSlice.selectors;
