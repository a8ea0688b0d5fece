import { useTranslation } from 'react-i18next';
import DividedCard from '../../../components/DividedCard';
import SwitchRow from '../../../components/inputs/SwitchRow';
import SectionHeading from '../../../components/SectionHeading';

const listSwitchNames = field => {
  if (field.type === 'section') {
    return field.isRepeating ? ['isRepeating', 'required'] : ['isRepeating'];
  }
  if (field.type === 'calculated') {
    return ['isPersonal'];
  }
  return ['required', 'isCameraOnly', 'offersPlaces', 'isPersonal'].filter(
    name => name in field,
  );
};

const SwitchSettings = ({ field, onChange }) => {
  const { t } = useTranslation();

  // Only a repeating section can be required.
  const changeSwitch = (name, value) =>
    onChange(
      name === 'isRepeating'
        ? { isRepeating: value, required: false }
        : { [name]: value },
    );

  return (
    <>
      <SectionHeading title={t('formEditor.switches.title')} />
      <DividedCard>
        {listSwitchNames(field).map(name => (
          <SwitchRow
            key={name}
            title={t(`formEditor.switches.${name}`)}
            subtitle={t(`formEditor.switches.${name}Hint`, {
              context: field.type,
            })}
            value={field[name]}
            onChange={value => changeSwitch(name, value)}
          />
        ))}
      </DividedCard>
    </>
  );
};

export default SwitchSettings;
