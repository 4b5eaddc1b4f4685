import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScriptCommand } from '../../runtime/userscripts/api/commands';
import { overlay } from '../../store/overlay/slice';

/** The menu's section for what the page's scripts have put there. */
export function ScriptCommands(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const tabId = useAppSelector(state => state.tabs.activeId);
    const commands = useAppSelector(state => state.userscripts.commands).filter(command => command.tabId === tabId);

    function run(command: ScriptCommand): void {
        command.run();
        if (command.closesMenu) {
            dispatch(overlay.actions.closed());
        }
    }

    return commands.length === 0 ? null : (
        <Section title={t('userscripts.commands')}>
            <Rows>
                {commands.map(command => (
                    <Row
                        key={command.key}
                        icon="code"
                        title={command.caption}
                        detail={command.scriptName}
                        trailing={null}
                        onPress={() => run(command)}
                    />
                ))}
            </Rows>
        </Section>
    );
}
