/** ISO 4217 codes in everyday use. Most begin with the code of their region. */
export const CURRENCIES = (
  'EUR USD GBP CHF AED ALL AMD ANG AOA ARS AUD AWG AZN BAM BDT BHD BOB BRL BWP BYN CAD CDF CLP CNY COP CRC CVE CZK DKK DOP DZD EGP ' +
  'ETB GEL GHS GTQ HKD HNL HTG HUF IDR ILS INR IQD ISK JMD JOD JPY KES KHR KRW KWD KZT LBP LKR MAD MDL MGA MKD MOP MUR MXN MYR MZN ' +
  'NAD NGN NIO NOK NPR NZD OMR PAB PEN PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SEK SGD SRD THB TND TRY TTD TWD TZS UAH UGX UYU UZS ' +
  'VES VND XAF XCD XOF XPF ZAR ZMW'
).split(' ');

export const currencyOfRegion = (region: string | null) =>
  CURRENCIES.find((code) => region && code.startsWith(region)) ?? 'EUR';
