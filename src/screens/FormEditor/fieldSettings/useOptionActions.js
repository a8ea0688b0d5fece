import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toast';
import {
  removeScores,
  restoreScores,
} from '../../../domain/formEditor/fieldDefaults';
import { insertItems } from '../../../domain/formEditor/fieldList';
import { hasScores } from '../../../domain/forms/fieldRules/choice';
import { useEditor } from '../EditorContext';

/** Changes to the options of `field`. Those that remove typed input offer Undo. */
const useOptionActions = field => {
  const { t } = useTranslation();
  const { updateField } = useEditor();

  // By the time of an Undo, the field may have changed to a type without options.
  const updateOptions = getOptions =>
    updateField(
      field.id,
      ({ options }) => options && { options: getOptions(options) },
    );

  const offerUndo = (message, onPress) =>
    showToast(message, { action: { label: t('common.undo'), onPress } });

  const changeOption = ({ id }, changes) =>
    updateOptions(options =>
      options.map(option =>
        option.id === id ? { ...option, ...changes } : option,
      ),
    );

  const removeOption = option => {
    const index = field.options.indexOf(option);
    const excludeOption = options =>
      options.filter(({ id }) => id !== option.id);

    updateOptions(excludeOption);
    if (option.label) {
      // Discarding the draft may already have brought the option back.
      offerUndo(t('formEditor.field.deleted', { name: option.label }), () =>
        updateOptions(options =>
          insertItems(excludeOption(options), index, [option]),
        ),
      );
    }
  };

  const clearScores = () => {
    if (!hasScores(field)) {
      return;
    }

    updateOptions(removeScores);
    offerUndo(t('formEditor.options.scoresRemoved'), () =>
      updateField(
        field.id,
        ({ type, options }) =>
          type === field.type && {
            options: restoreScores(options, field.options),
          },
      ),
    );
  };

  return { changeOption, removeOption, clearScores };
};

export default useOptionActions;
