import {observer} from 'mobx-react';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {PageCanvas} from '../paper/page_canvas';
import {useRadialMenu} from './radial_menu/use_radial_menu';
import {useThumbnailPrecomputation} from './use_thumbnail_precomputation';

function createCanvasPage(page, number) {
  if (!page) {
    return null;
  }
  const {id, width, height, lineSpacing, mode, typedText, textRevision} = page;
  return {
    id,
    number,
    width,
    height,
    lineSpacing,
    mode,
    typedText,
    textRevision,
    ink: page.isReadOnly ? null : page.getInk(),
  };
}

/** Binds PageCanvas to the open entry and the toolbox. */
export const EditorCanvas = observer(function EditorCanvasView({
  openEntry,
  canvasRef,
  insets,
}) {
  const {editor, settings} = useStores();
  const {input, toolbox} = editor;
  const {openMenu} = useRadialMenu(openEntry);
  const viewRef = useRef(null);
  const {page, previousPage, nextPage, pageIndex} = openEntry;
  useThumbnailPrecomputation(page.getInk());

  function handleStrokeProgress() {
    if (!openEntry.page.isGestureActive) {
      toolbox.closeMenus();
      openEntry.beginGesture(() => canvasRef.current?.getStrokeInProgress());
    }
  }

  function handleStylusAction({x, y, action}) {
    if (action !== 'showPalette') {
      toolbox.applyStylusAction(action);
    } else if (toolbox.radialMenu) {
      toolbox.closeMenus();
    } else {
      viewRef.current.measureInWindow((left, top) =>
        openMenu({x: left + x, y: top + y}),
      );
    }
  }

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onTouchStart={() => toolbox.closeMenus()}
      style={styles.canvas}>
      <PageCanvas
        ref={canvasRef}
        page={createCanvasPage(page, pageIndex + 1)}
        previousPage={createCanvasPage(previousPage, pageIndex)}
        nextPage={createCanvasPage(nextPage, pageIndex + 2)}
        paper={settings.paper}
        mode={openEntry.mode}
        tool={toolbox.style}
        drawWithFinger={settings.drawWithFinger}
        insets={insets}
        onStroke={(stroke, pageId) => openEntry.addStroke(pageId, stroke)}
        onErase={(strokes, pageId) => openEntry.eraseStrokes(pageId, strokes)}
        onStrokeProgress={handleStrokeProgress}
        onTextChange={(text, pageId) => openEntry.setText(pageId, text)}
        onTurnPage={step => openEntry.goToPage(openEntry.pageIndex + step)}
        onFingerDrag={input.reportFingerDrag}
        onStylusContact={input.setStylusDown}
        onSqueeze={handleStylusAction}
        onDoubleTap={handleStylusAction}
      />
    </View>
  );
});

const styles = StyleSheet.create({canvas: {flex: 1}});
