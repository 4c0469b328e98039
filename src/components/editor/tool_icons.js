import Brush from 'lucide-react-native/icons/brush';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';

export const TOOL_ICONS = {
  pen: PenLine,
  pencil: Pencil,
  highlighter: Highlighter,
  eraser: Eraser,
  whiteInk: Brush,
};
