import { createSlice } from '@reduxjs/toolkit';
import { userDataLoaded } from './lifecycleActions';

export const getVersionKey = ({ templateId, templateVersion }) =>
  `${templateId}/${templateVersion}`;

export const getLatestVersionReference = template => ({
  templateId: template.id,
  templateVersion: template.version,
});

const templateVersionsSlice = createSlice({
  name: 'templateVersions',
  initialState: {},
  reducers: {
    templateVersionsStored: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: builder => {
    builder.addCase(
      userDataLoaded,
      (_, { payload }) => payload.templateVersions,
    );
  },
});

export const { templateVersionsStored } = templateVersionsSlice.actions;

/** `reference` is any object with `templateId` and `templateVersion`, such as a submission. */
export const selectTemplateVersion = (state, reference) =>
  state.templateVersions[getVersionKey(reference)];

export default templateVersionsSlice;
