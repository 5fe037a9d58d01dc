import fc from 'fast-check';

import { plainCode } from '@home-equipment/data/words';

import {
  FUZZ_TIMEOUT,
  promptly,
  repetitionOf,
  runs,
  spellOut,
  textOf,
} from '../../../Data/test/fuzz';

import { SERIAL_FORMAT_FACTS } from './facts/serials/formats';
import { findFaultCode } from './fault-codes';
import {
  BRANDS,
  decodeCapacity,
  decodeSerial,
  findBrandsInText,
  findEquipmentType,
  findFits,
  findModelFamilies,
  findPart,
  modelKey,
  settleSerial,
} from './index';

const today = '2026-06-01';
const WORDS =
  'Carrier Rheem Unknown furnace water heater 24ACC636A003 XE50M06ST45U1 WRS325SDHZ01 GSX14 036 /AA 3618E12345 E24 flashes constructor'.split(
    ' ',
  );

function lookUp(brand, text) {
  for (const { fit, listedModel } of findFits({ brand, model: text }))
    if (fit === 'exact') expect(modelKey(listedModel)).toBe(modelKey(text));
  for (const type of [null, 'Furnace', 'Water heater', text])
    expect(
      decodeCapacity({ brand, model: text, type })?.value ?? 1,
    ).toBeGreaterThan(0);
  for (const find of [
    findBrandsInText,
    findEquipmentType,
    findModelFamilies,
    findPart,
  ])
    find(text);
  findFaultCode({ brand, code: text });
  checkSerial(brand, text);
}

function checkSerial(brand, serial) {
  for (const { date } of decodeSerial({ brand, serial, today })) {
    expect(new Date(date).toISOString().startsWith(date)).toBe(true);
    expect(date <= today).toBe(true);
  }
  const settled = settleSerial({ brand, serial });
  if (settled.format === 'corrected') {
    expect(plainCode(settled.serial)).toHaveLength(plainCode(serial).length);
    expect(settleSerial({ brand, serial: settled.serial }).format).toBe('fits');
  } else expect(settled.serial).toBe(serial);
}

const brands = fc.oneof(
  fc.constantFrom(...BRANDS.map(({ name }) => name)),
  textOf(WORDS, 2),
);

test(
  'any text can be looked up',
  () => {
    fc.assert(fc.property(brands, textOf(WORDS, 3), lookUp), runs(200));
  },
  FUZZ_TIMEOUT,
);

test(
  "a serial in its brand's shape gives only real dates in the past",
  () => {
    const serials = fc
      .constantFrom(...SERIAL_FORMAT_FACTS)
      .chain(({ brands: [brand], masks }) =>
        fc
          .constantFrom(...masks)
          .chain(mask =>
            fc.tuple(
              fc.constant(brand),
              fc.stringMatching(
                new RegExp(
                  `^${mask.replace(/./g, slot => (slot === 'n' ? '[0-9]' : '[A-Z015ß]'))}$`,
                ),
              ),
            ),
          ),
      );
    fc.assert(
      fc.property(serials, ([brand, serial]) => checkSerial(brand, serial)),
      runs(500),
    );
  },
  FUZZ_TIMEOUT,
);

test(
  'long text does not hold up a look-up',
  () => {
    fc.assert(
      fc.property(brands, repetitionOf(WORDS, 10_000), (brand, text) =>
        promptly(() => lookUp(brand, spellOut(text))),
      ),
      runs(15),
    );
  },
  FUZZ_TIMEOUT,
);
