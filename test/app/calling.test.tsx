import { screen } from 'expo-router/testing-library';
import { CONTACT } from '../memory-server/records';
import { enterText, launchApp, pressControl, server } from './support/app-driver';
import { device, getSharedFile } from './support/device';

test('a result row dials the number although canOpenURL answers false', async () => {
  await launchApp('/search');
  await enterText('Search contacts', 'export');
  await pressControl('Call Dr. Anna Müller');
  expect(device.openURL).toHaveBeenCalledWith('tel:+442079460100,12');
});

test('a device that cannot call copies the number and shows a toast', async () => {
  device.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await launchApp('/contacts/anna');
  await pressControl('Call Dr. Anna Müller');
  expect(device.setStringAsync).toHaveBeenCalledWith('+442079460100,12');
  expect(screen.getByText('Number copied')).toBeOnTheScreen();
});

test('a device without a mail app copies the address and shows a toast', async () => {
  device.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await launchApp('/contacts/anna');
  await pressControl('E-mail Dr. Anna Müller');
  expect(device.setStringAsync).toHaveBeenCalledWith('anna@chamber.example');
  expect(screen.getByText('E-mail address copied')).toBeOnTheScreen();
});

test('an address cannot add headers to the mailto URL', async () => {
  server.setBehaviour('GET /contacts/{id}', { body: { ...CONTACT, email: 'a?bcc=b@x.example' } });
  await launchApp('/contacts/anna');
  await pressControl('E-mail Dr. Anna Müller');
  expect(device.openURL).toHaveBeenCalledWith('mailto:a%3Fbcc%3Db@x.example');
});

test('an uncertain number is copied as typed and never dialled', async () => {
  server.setBehaviour('GET /contacts/{id}', {
    body: { ...CONTACT, phone: '0512 5310-12/13', dial: null },
  });
  await launchApp('/contacts/anna');
  await pressControl('Copy number of Dr. Anna Müller');
  expect(device.setStringAsync).toHaveBeenCalledWith('0512 5310-12/13');
  expect(device.openURL).not.toHaveBeenCalled();
});

test('a website without a scheme opens as https', async () => {
  await launchApp('/businesses/alder');
  await pressControl('Website of Alder Joinery');
  expect(device.openBrowserAsync).toHaveBeenCalledWith('https://www.alder.example');
});

test('Save to contacts writes the expert to the address book', async () => {
  await launchApp('/contacts/anna');
  await pressControl('Save to contacts');
  expect(device.createContact).toHaveBeenCalledWith(
    expect.objectContaining({
      prefix: 'Dr.',
      familyName: 'Müller',
      company: 'Riverton Chamber of Commerce',
    }),
  );
  expect(screen.getByText('Saved to your contacts')).toBeOnTheScreen();
});

test('acceptance check 3: vCard with contacts permission denied', async () => {
  device.requestContactsPermission.mockResolvedValue({ granted: false });
  await launchApp('/contacts/anna');
  await pressControl('Save to contacts');
  expect(getSharedFile()).toEqual({
    uri: expect.stringMatching(/\/Dr\. Anna Müller\.vcf$/),
    text: expect.stringContaining('FN:Dr. Anna Müller'),
  });
});

test('a failed write with limited contacts access shares the file and does not say saved', async () => {
  device.createContact.mockRejectedValue(new Error('Access denied'));
  await launchApp('/contacts/anna');
  await pressControl('Save to contacts');
  expect(getSharedFile().uri).toMatch(/\.vcf$/);
  expect(screen.queryByText('Saved to your contacts')).toBeNull();
});
