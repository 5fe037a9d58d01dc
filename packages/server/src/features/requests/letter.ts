import { type CalendarDate, formatDate } from '@home-equipment/data/dates';
import type { User } from '@home-equipment/data/entities/account';
import { displayName } from '@home-equipment/data/entities/account';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { Partner } from '@home-equipment/data/entities/partner';
import type { Property } from '@home-equipment/data/entities/property';
import {
  REQUEST_NAMES,
  type RequestType,
  type ServiceRequest,
} from '@home-equipment/data/entities/service-request';
import { ageOf, formatAge } from '@home-equipment/data/rules/age';

import type { Mail } from '../../mail';

export interface Letter {
  request: ServiceRequest;
  asset: Asset;
  property: Property;
  partner: Partner;
  /** With the address that takes replies. */
  sender: User;
}

const WISHES: Record<RequestType, string> = {
  service: 'a service visit for',
  quote: 'a quote for work on',
  replacement: 'a quote for replacing',
};

function labelled(facts: Record<string, string | null>): string {
  return Object.entries(facts)
    .flatMap(([label, value]) => (value ? `${label}: ${value}` : []))
    .join('\n');
}

export function mailFor(
  { request, asset, property, partner, sender }: Letter,
  today: CalendarDate,
  host: string,
): Mail {
  const name = displayName(sender);
  const age = ageOf(asset, today);
  const paragraphs = [
    `Hello ${partner.name},`,
    `${name} asks for ${WISHES[request.type]} this equipment.`,
    request.message,
    labelled({
      'Preferred dates': request.preferredDates.map(formatDate).join('; '),
      Address: property.address || property.name,
      Place: asset.place,
    }),
    labelled({
      Equipment: asset.systemType || asset.name,
      Brand: asset.brand,
      Model: asset.model,
      Serial: asset.serial,
      Capacity: asset.capacity,
      Age: age && formatAge(age),
      Installed: asset.installDate && formatDate(asset.installDate),
      'Warranty until':
        asset.warrantyEndDate && formatDate(asset.warrantyEndDate),
    }),
    `A reply to this e-mail goes to ${sender.email}.`,
  ];
  return {
    to: partner.email,
    replyTo: { name, address: sender.email },
    subject: `${REQUEST_NAMES[request.type]}: ${assetTitle(asset)}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
    // Lets the partner's mailbox drop a repeat, should an acceptance get lost on its way back.
    messageId: `<${request.id}@${host}>`,
  };
}
