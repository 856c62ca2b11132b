import { describe, expect, it } from '@jest/globals';
import { findRefusedWording, findWordingWarnings } from './ad-wording.ts';

describe('refused wording', () => {
  it.each([
    'No DSS',
    'Sorry, NO  D.S.S.',
    'no\u00a0dss please',
    'No-DSS',
    'Professionals only, no benefits.',
    'No housing benefit',
    'No Universal Credit',
    'No benefit claimants',
    'No pets or DSS',
    'No smokers, pets or DSS',
    'No pets/DSS',
    'DSS not accepted',
    'We don’t accept housing benefit',
  ])('refuses “%s” as discrimination', (text) => {
    expect(findRefusedWording(text)).toMatch(/people on benefits/);
  });

  it.each([
    'offers over',
    'Offers over £650',
    'offers over 650 pcm',
    'Offers in excess of 1,200.',
    'Offers above the asking rent',
    'OIEO £900',
    'Goes to the highest bidder',
  ])('refuses “%s” as bidding', (text) => {
    expect(findRefusedWording(text)).toMatch(/one rent/);
  });

  it.each([
    'DSS welcome',
    'No pets, DSS welcome',
    'No pets / DSS welcome',
    'No DSS restrictions here',
    'Housing benefit accepted',
    'There are no benefits to living further out',
    'The casino benefits from a view',
    'The flat offers over 900 sq ft of space',
    'It offers over 1,000 square feet',
    'The garden offers over 1.5 acres',
    'Leeds offers over 200 bars',
    'The house offers above average storage',
    'The room offers overhead storage',
    'No children',
  ])('lets “%s” through', (text) => {
    expect(findRefusedWording(text)).toBeUndefined();
  });
});

describe('wording warnings', () => {
  it.each([
    ['Sorry, no children', 'children'],
    ['Find us at LS6 1AN', 'postcode'],
    ['sw1a1aa', 'postcode'],
    ['We are at 12 Victoria Road', 'street_address'],
    ['flat 2, 14b st john’s avenue', 'street_address'],
    ['7 Orchard Close', 'street_address'],
  ])('warns of “%s”', (text, warning) => {
    expect(findWordingWarnings(text)).toEqual([warning]);
  });

  it.each([
    'Children welcome',
    'In the heart of LS6',
    '5 minutes from Otley Road',
    '2 double rooms close to the park',
    '3 friendly flatmates great place',
    '2 off street parking spaces',
    '3 Bed Victorian Terrace',
    '£650 Otley Road area',
  ])('has nothing to say of “%s”', (text) => {
    expect(findWordingWarnings(text)).toEqual([]);
  });
});
