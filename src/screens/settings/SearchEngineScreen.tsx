import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Row, Rows, Screen, TextDialog } from '../../components';
import { SEARCH_ENGINES, searchEngineName } from '../../constants/searchEngines';
import { displayOrigin } from '../../core/address/display';
import { SearchTemplate } from '../../core/settings';
import { useSetting } from '../../hooks/useSetting';

/** The choice of a preset search engine, or of the user's own. */
export function SearchEngineScreen(): ReactElement {
    const { t } = useTranslation();
    const [chosen, choose] = useSetting('searchTemplate');
    const [isEditing, setEditing] = useState(false);
    const own = searchEngineName(chosen) ? '' : chosen;
    return (
        <Screen title={t('settings.searchEngine')} subtitle={displayOrigin(chosen)}>
            <Rows>
                {Object.entries(SEARCH_ENGINES).map(([name, template]) => (
                    <Row
                        key={name}
                        title={name}
                        detail={displayOrigin(template)}
                        checked={template === chosen}
                        onPress={() => choose(template)}
                    />
                ))}
                <Row
                    title={t('settings.ownSearchEngine')}
                    detail={own}
                    checked={own !== ''}
                    onPress={() => setEditing(true)}
                />
            </Rows>
            {isEditing && (
                <TextDialog
                    title={t('settings.searchEngine')}
                    label={t('settings.searchTemplate')}
                    content="address"
                    initial={own}
                    onSubmit={async text =>
                        v.is(SearchTemplate, text) ? choose(text) : t('settings.searchTemplateError')
                    }
                    onClose={() => setEditing(false)}
                />
            )}
        </Screen>
    );
}
