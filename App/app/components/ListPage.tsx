import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { Platform, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { Freeze } from 'react-freeze';

import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { COLUMN } from '@app/theme';

import Group from './Group';
import GroupFooter from './GroupFooter';
import GroupHeader, { type GroupHeaderProps } from './GroupHeader';
import GroupSurface from './GroupSurface';
import ListCell from './ListCell';
import ScreenFrame, { type FrameProps } from './ScreenFrame';

export interface ListSection<Item> extends GroupHeaderProps {
  key: string;
  items: readonly Item[];
  footer?: string;
}

interface Props<Item> extends FrameProps {
  /** Sections with no items are left out. */
  sections: readonly ListSection<Item>[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement | null;
  /** Groups or banners that scroll with the list. */
  before?: ReactNode;
  after?: ReactNode;
  /** Shown when there are no items; usually an EmptyState. */
  empty?: ReactNode;
  loading?: boolean;
  onEndReached?: () => void;
}

type Cell<Item> =
  | { kind: 'header' | 'footer'; section: ListSection<Item> }
  | { kind: 'row'; section: ListSection<Item>; item: Item; index: number };

function cellsOf<Item>(section: ListSection<Item>): Cell<Item>[] {
  if (section.items.length === 0) return [];
  const rows = section.items.map((item, index): Cell<Item> => ({
    kind: 'row',
    section,
    item,
    index,
  }));
  const hasHeader = section.header || section.title || section.action;
  const header: Cell<Item>[] = hasHeader ? [{ kind: 'header', section }] : [];
  return [...header, ...rows, { kind: 'footer', section }];
}

// By default the list would hold its place, and hide a row added at the top.
const SHOW_NEW_ROWS = { disabled: true };

/** In a browser a covered screen's rows measure nothing, so the list would draw them all, and ask for every page. */
function WhileShown<Item>({
  list,
  children,
}: {
  list: RefObject<FlashListRef<Item> | null>;
  children: ReactNode;
}): ReactElement {
  const isWeb = Platform.OS === 'web';
  const isCovered = !useIsFocused() && isWeb;
  useEffect(() => {
    // A scroll that ended under cover was reported as one to the top.
    const node = isWeb && !isCovered && list.current?.getScrollableNode();
    if (node?.scrollTop) node.dispatchEvent(new Event('scroll'));
  }, [isWeb, isCovered, list]);
  return <Freeze freeze={isCovered}>{children}</Freeze>;
}

/** A Page for lists of any length: only the rows in view are drawn. */
export default function ListPage<Item>({
  sections,
  keyOf,
  renderRow,
  before,
  after,
  empty,
  loading,
  onEndReached,
  ...frame
}: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Cell<Item>>>(null);
  const cells = useMemo(() => sections.flatMap(cellsOf), [sections]);

  function renderCell(cell: Cell<Item>): ReactElement {
    const { key: _key, items, footer, ...header } = cell.section;
    if (cell.kind === 'row') {
      return (
        <GroupSurface
          first={cell.index === 0}
          last={cell.index === items.length - 1}
        >
          {renderRow(cell.item)}
        </GroupSurface>
      );
    }
    return cell.kind === 'header' ? (
      <GroupHeader {...header} />
    ) : (
      <GroupFooter text={footer} />
    );
  }

  return (
    <ScreenFrame {...frame} scrolls>
      {({ scrollProps, heading, bottomInset }) => (
        <WhileShown list={list}>
          <FlashList
            ref={list}
            {...scrollProps}
            data={cells}
            getItemType={cell => cell.kind}
            keyExtractor={cell =>
              `${cell.section.key}/${cell.kind === 'row' ? keyOf(cell.item) : cell.kind}`
            }
            renderItem={({ item }) => (
              <View style={COLUMN}>{renderCell(item)}</View>
            )}
            CellRendererComponent={ListCell}
            maintainVisibleContentPosition={SHOW_NEW_ROWS}
            onEndReached={onEndReached}
            ListHeaderComponent={
              <View style={COLUMN}>
                {heading}
                {before}
                {cells.length === 0 && (loading ? <Group loading /> : empty)}
              </View>
            }
            ListFooterComponent={
              <View style={[COLUMN, { paddingBottom: bottomInset }]}>
                {after}
              </View>
            }
          />
        </WhileShown>
      )}
    </ScreenFrame>
  );
}
