import FormFillPage from '../pages/FormFillPage';
import { createPlaces } from './places';
import { createTask } from './tasks';

const SERVICE_FIELDS = [
  { id: 'site', type: 'location', label: 'Site' },
  { id: 'work', type: 'longText', label: 'Work done' },
  { id: 'photos', type: 'photo', label: 'Photos' },
  { id: 'signature', type: 'signature', label: 'Customer signature' },
];

/** The field user loses the connection, then starts a task and submits its form with a signature. */
export const submitServiceVisitOffline = async ({ phone, tenant }) => {
  const [place] = await createPlaces(tenant);
  const template = await tenant.publishTemplate({
    name: 'Lift service',
    fields: SERVICE_FIELDS,
  });
  await createTask(tenant, {
    title: 'Service lift 2',
    templateId: template.id,
    placeId: place.id,
    start: new Date().toISOString(),
    end: new Date(Date.now() + 3600000).toISOString(),
  });
  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();
  await phone.goOffline();

  await home.getButton('Start').click();
  const form = new FormFillPage(phone.page);
  await form.pressInQuestion('site', 'Add location');
  await form.chooseInSheet('Use this location');
  await form.fillAnswers({ 'Work done': 'Replaced the door rollers.' });
  await form.takePhotos('photos', 2);
  await form.addSignature('signature', 'Sam Doe');
  return form.submitForm();
};
