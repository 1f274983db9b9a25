export const BILLING_ENVIRONMENT = {
  PAYMENT_INSTRUCTIONS: 'This is a development server. Do not send money.',
};
