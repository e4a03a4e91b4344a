export const SAMPLE_CHAMBER_ENVIRONMENT = {
  CHAMBER_NAME: 'Riverton Chamber of Commerce',
  // Ofcom reserves 020 7946 0000 to 0999 for fiction.
  CHAMBER_PHONE: '+44 20 7946 0000',
  CHAMBER_EMAIL: 'service@riverton-chamber.example',
  CHAMBER_COUNTRY: 'AT',
  CHAMBER_TIME_ZONE: 'Europe/Vienna',
  MAIL_FROM: 'Riverton Chamber <no-reply@riverton-chamber.example>',
};
