import type { ReactElement, ReactNode } from 'react';
import { Row } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { bareUrl } from '../../core/library/page';
import { TITLE_LIMIT } from '../../core/tabs/tab';
import { SiteIcon } from './SiteIcon';

interface PageRowProps {
    url: string;
    title: string;
    /** In place of the site's name. */
    detail?: string;
    trailing?: ReactNode;
    onPress(): unknown;
    onLongPress?(): unknown;
}

/** A page with no title goes by its address. */
export function nameOf({ title, url }: { title: string; url: string | null }): string {
    return title || bareUrl(url ?? '').slice(0, TITLE_LIMIT);
}

/** A web page in a list. */
export function PageRow({ url, title, detail, trailing = null, ...presses }: PageRowProps): ReactElement {
    return (
        <Row
            {...presses}
            title={nameOf({ title, url })}
            detail={detail ?? displayOrigin(url)}
            lines={1}
            leading={<SiteIcon url={url} />}
            trailing={trailing}
        />
    );
}
