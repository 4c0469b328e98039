import {ScrollScreen} from '../../components/controls/screen';
import {BackHeader} from '../../components/header/back_header';
import {CustomColoursSection} from '../../components/settings/custom_colours_section';
import {ToolSettings} from '../../components/settings/tool_settings';
import {TOOLS} from '../../ink/tools';
import {TOOL_NAMES} from '../../utils/tool_names';

export function ToolsScreen() {
  return (
    <ScrollScreen header={<BackHeader title="Widths and colours" />}>
      <CustomColoursSection />
      {TOOLS.map(tool => (
        <ToolSettings key={tool} tool={tool} title={TOOL_NAMES[tool]} />
      ))}
    </ScrollScreen>
  );
}
