/** The one JSON argument of a script that the app runs through `withInput`. */
declare const INPUT: unknown;
