/** The last question again, for another time or place. */
export const FOLLOW_UP = `
and last week | what about last week | how about last week | last week | and the week before | what about the week before that
and tomorrow | what about tomorrow | how about tomorrow | tomorrow | and today | and for today | and yesterday then
and this week | now for next week | ok and next week | same for last month | same thing for yesterday | the same but for monday
and on friday | what about on friday | and in march | for last week | for tomorrow please | now last month | and the day after
what was it last week | and what was that last month | how about for the past 30 days | and over the last 2 weeks
can you do last week | do the same for tomorrow | show me last week | show last week instead | try yesterday | i meant last week
no i mean tomorrow | sorry i meant this month | actually make that next week | thanks and last week | great what about tomorrow
and compared to last week | versus last week | and last week as well | last week too | and before that | and after that
and the one before | what about the previous one | and for the rest of the week | and for the whole week | and since monday
and here | what about this store | and at this store | just this store | only here | and for this program | just for this planogram
and overall | what about all stores | and across all my stores | and in total | everywhere
and the team | what about my team | and for the whole team | and mine | what about just me
and _name_ | what about _name_ | how about at _name_ | and for _name_ last week | same for _name_ | _name_ | only in _name_
which ones | which are they | list them | name them | what are they | tell me more | more details | and now | again please
`;

export const COURTESY = `
hi | hello | hey | hey there | hello assistant | hiya | morning | good afternoon | good evening | yo
thanks | thank you | thanks a lot | thank you very much | cheers | great thanks | ok | okay | got it | cool | perfect | nice one
bye | goodbye | see you | good night | that is all | never mind
help | help me | what can you do | what can i ask you | what do you know | how can you help | what questions do you answer
`;
