import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

interface DrawingProps {
  surface: string;
  line: string;
  tint: string;
}

interface PersonProps extends DrawingProps {
  transform: string;
}

export const DRAWING_SIZE = { width: 176, height: 132 };

function Stroke({
  d,
  color,
  width = 6,
}: {
  d: string;
  color: string;
  width?: number;
}): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function ChatsDrawing({ surface, line, tint }: DrawingProps): ReactElement {
  return (
    <G fill={surface} stroke={line}>
      <Path d="M24 16h72a14 14 0 0 1 14 14v16a14 14 0 0 1-14 14H14a4 4 0 0 1-4-4V30a14 14 0 0 1 14-14Z" />
      <Stroke d="M27 31h66M27 45h38" color={line} />
      <Path d="M56 70h36a14 14 0 0 1 14 14v16a4 4 0 0 1-4 4H56a14 14 0 0 1-14-14v-6a14 14 0 0 1 14-14Z" />
      <Stroke d="M61 87h.1M74 87h.1M87 87h.1" color={tint} width={7} />
    </G>
  );
}

function ComputersDrawing({ surface, line, tint }: DrawingProps): ReactElement {
  return (
    <G fill={surface} stroke={line}>
      <Path d="M70 92h20l3 18H67Z" />
      <Rect x={56} y={108} width={48} height={7} rx={3.5} />
      <Rect x={20} y={18} width={120} height={78} rx={12} />
      <Stroke d="M36 33h30" color={line} />
      <Stroke d="M34 74h14l10-18 12 24 14-34 11 20h12l8-10h11" color={tint} width={3.5} />
    </G>
  );
}

function ReceiptsDrawing({ surface, line, tint }: DrawingProps): ReactElement {
  return (
    <G fill={surface} stroke={line} transform="rotate(-7 78 66)">
      <Path d="M50 10h56a8 8 0 0 1 8 8v102l-9-7-9 7-9-7-9 7-9-7-9 7-9-7-9 7V18a8 8 0 0 1 8-8Z" />
      <Stroke d="M66 27h24" color={tint} />
      <Stroke d="M56 47h24M94 47h6M56 60h16M92 60h8M56 73h22M95 73h5" color={line} width={5} />
      <Stroke d="M56 94h12M86 94h14" color={tint} width={5} />
    </G>
  );
}

function Person({ surface, line, tint, transform }: PersonProps): ReactElement {
  return (
    <G transform={transform}>
      <Circle r={32} fill={surface} stroke={line} />
      <Circle cy={-8} r={9} fill={tint} />
      <Path d="M-16 17a12 12 0 0 1 12-12h8a12 12 0 0 1 12 12q-16 8-32 0Z" fill={tint} />
    </G>
  );
}

function PeopleDrawing({ surface, line, tint }: DrawingProps): ReactElement {
  return (
    <>
      <Person surface={surface} line={line} tint={line} transform="translate(38 44) scale(.75)" />
      <Person surface={surface} line={line} tint={line} transform="translate(126 36) scale(.75)" />
      <Person surface={surface} line={line} tint={tint} transform="translate(80 74) scale(1.1)" />
    </>
  );
}

function AccountDrawing({ surface, line, tint }: DrawingProps): ReactElement {
  return (
    <G fill={surface} stroke={line}>
      <Rect x={48} y={8} width={66} height={116} rx={14} />
      <Stroke d="M74 18h14" color={line} width={4} />
      <Path d="M81 36l16 6v11c0 10-7 17-16 20-9-3-16-10-16-20V42Z" fill={tint} stroke="none" />
      <Stroke d="M64 89h34M72 102h18" color={line} />
    </G>
  );
}

export const DRAWINGS = {
  chats: ChatsDrawing,
  computers: ComputersDrawing,
  receipts: ReceiptsDrawing,
  people: PeopleDrawing,
  account: AccountDrawing,
};
