import { type Command, Option } from 'commander';

import {
  SERIAL_KINDS,
  type SerialKind,
} from '@home-equipment/equipment-catalog/facts/shapes';

export function addCatalogCommands(program: Command): void {
  program
    .command('decode-serial')
    .description(
      'Print the dates of manufacture that a serial number can stand for, as JSON.',
    )
    .argument('<serial>', 'the serial number, as printed')
    .requiredOption('--brand <brand>', 'the brand on the nameplate')
    .addOption(
      new Option('--kind <kind>', 'the product line').choices(SERIAL_KINDS),
    )
    .action(
      async (
        serial: string,
        { brand, kind }: { brand: string; kind?: SerialKind },
      ) => {
        const { decodeSerial, findBrand } =
          await import('@home-equipment/equipment-catalog');
        if (!findBrand(brand))
          console.error(`The catalogue has no brand named "${brand}".`);
        const today = new Date().toISOString().slice(0, 10);
        console.log(
          JSON.stringify({
            candidates: decodeSerial({ brand, kind, serial, today }),
          }),
        );
      },
    );
}
