import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import DividedCard from '../../../components/DividedCard';
import SwitchRow from '../../../components/inputs/SwitchRow';
import { Column } from '../../../components/Layout';
import { NameInput } from '../../../components/people/ContactInputs';
import RightsPicker from '../../../components/people/RightsPicker';
import useAccessForm from '../../../components/people/useAccessForm';
import BottomBar from '../../../components/screen/BottomBar';
import ScrollContent from '../../../components/screen/ScrollContent';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { getMemberChanges } from '../../../domain/people';
import {
  useCreateGroupMutation,
  useUpdateGroupMutation,
} from '../../../store/endpoints/groups';
import GroupDeletion from './GroupDeletion';
import MemberPicker from './MemberPicker';

const GroupForm = ({ group }) => {
  const { t } = useTranslation();
  // Changes are relative to the group as it was opened, even if `group` is refetched.
  const [{ id, name, rights, memberIds, isDefault }] = useState(group);
  const [createGroup] = useCreateGroupMutation();
  const [updateGroup] = useUpdateGroupMutation();

  const saveNewGroup = async ({ values }) => {
    await createGroup(values).unwrap();
    return t('people.group.created');
  };

  const saveChanges = async ({ values, changes }) => {
    await updateGroup({
      id,
      name: changes.name,
      rights: changes.rights,
      isDefault: changes.isDefault,
      ...getMemberChanges(memberIds, values.memberIds),
    }).unwrap();
    return t('people.saved');
  };

  const { control, confirmSheet, submitForm, isSaving, closeScreen } =
    useAccessForm({
      defaultValues: { name, rights, memberIds, isDefault },
      saveValues: id ? saveChanges : saveNewGroup,
    });

  return (
    <>
      <ScrollContent>
        <DividedCard>
          <Column padding="lg">
            <NameInput
              control={control}
              name="name"
              label={t('people.group.name')}
              placeholder={t('people.group.namePlaceholder')}
              autoCapitalize="sentences"
            />
          </Column>
          <MemberPicker control={control} initialIds={memberIds} />
          <Controller
            control={control}
            name="isDefault"
            render={({ field }) => (
              <SwitchRow
                title={t('people.group.isDefault')}
                subtitle={t('people.group.isDefaultHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </DividedCard>
        <RightsPicker control={control} />
        {id && (
          <GroupDeletion
            group={group}
            confirmSheet={confirmSheet}
            onDeleted={() => closeScreen(t('people.group.deleted'))}
          />
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          label={id ? t('common.save') : t('people.group.create')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </BottomBar>
      <ConfirmSheet sheet={confirmSheet} />
    </>
  );
};

export default GroupForm;
