import { z } from 'zod';
import { latinDigits, tidy } from '../text/index.js';
import { worded } from '../validation/index.js';

export const ROLES = ['reader', 'official', 'moderator'];

const INTERNATIONAL = /^\+[1-9]\d{7,14}$/;
const YEMENI = /^(?:\+?967)?0?(7[0-378]\d{7}|[1-7]\d{6}|17\d{6})$/;

/** A phone number in its international form, or null. A number without a country code is Yemeni. */
export function normalisePhone(typed) {
  const number = latinDigits(tidy(typed))
    .replace(/[\s().-]/g, '')
    .replace(/^00/, '+');
  const yemeni = YEMENI.exec(number);
  if (yemeni) return `+967${yemeni[1]}`;
  return INTERNATIONAL.test(number) && !number.startsWith('+967') ? number : null;
}

function normaliseLogin(typed) {
  const address = tidy(typed).toLowerCase();
  return z.regexes.html5Email.test(address) ? address : normalisePhone(typed);
}

const normalised = (normalise, messages) =>
  z
    .string()
    .max(200)
    .refine((typed) => normalise(typed) !== null, worded(messages))
    .transform(normalise);

export const phoneSchema = normalised(normalisePhone, {
  en: 'Enter a phone number, such as 771 234 567.',
  ar: 'أدخل رقم هاتف، مثل 771234567.',
});

export const loginSchema = normalised(normaliseLogin, {
  en: 'Enter a phone number or an e-mail address.',
  ar: 'أدخل رقم هاتف أو بريدًا إلكترونيًا.',
});

export const passwordSchema = z.string().min(8).max(200);
export const displayNameSchema = z.string().trim().min(1).max(80);

const typedPassword = z.string().min(1).max(200);

export const signInSchema = z.object({ login: loginSchema, password: typedPassword });
export const renameSchema = z.object({ displayName: displayNameSchema });
export const passwordChangeSchema = z.object({ currentPassword: typedPassword, password: passwordSchema });
export const accountDeletionSchema = z.object({ currentPassword: typedPassword });
export const signUpSchema = z.object({ login: loginSchema, password: passwordSchema, displayName: displayNameSchema });

export const isPaid = (entitlementExpires, now = Date.now()) =>
  Boolean(entitlementExpires) && Date.parse(entitlementExpires) > now;
