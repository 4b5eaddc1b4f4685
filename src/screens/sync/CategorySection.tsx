import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote, Row, Rows, Section, Switch } from '../../components';
import { FILE_LIMIT_MB } from '../../core/sync/file';
import { CATEGORIES } from '../../core/sync/records';
import { useSetting } from '../../hooks/useSetting';
import { useAppSelector } from '../../hooks/useStore';
import { CATEGORY_ICONS } from './categoryIcons';

/** A switch for each category, with whatever is holding that one up. */
export function CategorySection(): ReactElement {
    const { t } = useTranslation();
    const [chosen, choose] = useSetting('syncCategories');
    const problems = useAppSelector(state => state.sync.fileProblems);
    return (
        <Section title={t('sync.categories')}>
            <Rows>
                {CATEGORIES.map(category => {
                    const problem = problems[category];
                    const others = chosen.filter(each => each !== category);
                    return (
                        <Row
                            key={category}
                            icon={CATEGORY_ICONS[category]}
                            title={t(`sync.category.${category}`)}
                            detail={
                                problem
                                    ? t(`sync.fileProblem.${problem}`, { limit: FILE_LIMIT_MB })
                                    : t(`sync.categoryHint.${category}`)
                            }
                            detailTone={problem ? 'danger' : 'muted'}
                            lines={8}
                            trailing={
                                <Switch
                                    label={t(`sync.switch.${category}`)}
                                    value={chosen.includes(category)}
                                    onChange={isOn => choose(isOn ? [...others, category] : others)}
                                />
                            }
                        />
                    );
                })}
            </Rows>
            <Footnote>{t('sync.staysHere')}</Footnote>
        </Section>
    );
}
