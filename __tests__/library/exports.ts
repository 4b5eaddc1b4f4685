// Small files in the form in which each browser exports. Edge's is Chrome's.

export const CHROME = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<!-- This is an automatically generated file. -->
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
<DL><p>
    <DT><H3 ADD_DATE="1700000000" LAST_MODIFIED="0" PERSONAL_TOOLBAR_FOLDER="true">Bookmarks bar</H3>
    <DL><p>
        <DT><A HREF="https://tides.example/?port=1&copy=2" ADD_DATE="1700000001" ICON="data:image/png;base64,iVBORw0KGgo=">Tide tables &amp; charts</A>
        <DT><H3 ADD_DATE="1700000002">Recipes</H3>
        <DL><p>
            <DT><A HREF="https://recipes.example/creme" ADD_DATE="1700000003">Crème brûlée, Anna&#39;s way &#x1F36E;</A>
        </DL><p>
        <DT><H3>Later</H3>
        <DL><p>
        </DL><p>
        <DT><A HREF="javascript:void(a>b)">Bookmarklet</A>
    </DL><p>
    <DT><A HREF="https://tenki.example/" ADD_DATE="1700000004">東京の天気</A>
</DL><p>
`;

export const FIREFOX = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<meta http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'none'"></meta>
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks Menu</H1>

<DL><p>
    <DT><A HREF="place:sort=8&maxResults=10">Most Visited</A>
    <HR>    <DT><A HREF="https://a.example/?x=1&amp;y=2" ICON_URI="https://a.example/i.ico" TAGS="sea">Погода</A>
    <DD>A description, which is no part of the name
    <DT><H3 PERSONAL_TOOLBAR_FOLDER="true">Bookmarks Toolbar</H3>
    <DD>Nor is this
    <DL><p>
        <DT><A HREF="https://b.example/">&lt;b&gt; caf&eacute;</A>
    </DL><p>
</DL>
`;

export const SAFARI = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
\t<HTML>
\t<Title>Bookmarks</Title>
\t<H1>Bookmarks</H1>
\t<DT><H3 FOLDED>Favourites</H3>
\t<DL><p>
\t\t<DT><A HREF="https://a.example">الطقس</A>
\t</DL><p>
\t<DT><A HREF="https://b.example/">Loose</A>
\t<DT><H3 FOLDED id="com.apple.ReadingList">Reading List</H3>
\t<DL><p>
\t\t<DT><A HREF="https://a.example/">Twice</A>
\t</DL><p>
</HTML>
`;
