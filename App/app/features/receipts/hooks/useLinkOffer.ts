import useActionMenu from '@app/hooks/useActionMenu';

/** Asks whether a receipt and a log entry are one bill. Resolves to undefined on Cancel. */
export default function useLinkOffer(): (
  finding: string,
) => Promise<boolean | undefined> {
  const choose = useActionMenu();
  return finding =>
    choose({
      title: 'Is this the same bill?',
      message: `${finding} Linked, the cost counts once.`,
      options: [
        { label: 'Link them', value: true },
        { label: 'Keep them apart', value: false },
      ],
    });
}
