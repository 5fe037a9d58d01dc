import type { Symptom } from '@home-equipment/equipment-catalog/first-checks';

/** How people describe trouble, in the form of `examples.ts`. */
export const SYMPTOM_EXAMPLES: Record<Symptom, string> = {
  broken: `
    UNIT is not working | UNIT is broken | UNIT broke | UNIT stopped working | UNIT does not work | UNIT quit
    UNIT died | UNIT is acting up | something is wrong with UNIT | problem with UNIT | UNIT is on the fritz
    having trouble with UNIT | troubleshoot UNIT | UNIT went out | UNIT is busted | why is UNIT not working
    UNIT failed | UNIT is down | UNIT conked out | UNIT is jammed | UNIT is stuck | UNIT is not working right
    UNIT gave up | UNIT crapped out | issue with UNIT | UNIT is messed up | UNIT is malfunctioning
    UNIT is having problems | how do i repair UNIT | what is wrong with UNIT | UNIT not working what do i check
    UNIT is toast | UNIT is acting weird`,
  noStart: `
    UNIT will not start | UNIT will not turn on | UNIT is not turning on | UNIT is dead | UNIT has no power
    UNIT will not come on | UNIT does not kick on | nothing happens when i press start | UNIT is not running
    UNIT will not run | the screen is blank | UNIT does nothing | UNIT did not start | UNIT will not power up
    no lights on UNIT | UNIT is not responding | why will UNIT not start | UNIT never comes on
    UNIT does nothing when i flip the switch | UNIT is completely dead | pressed start and nothing
    UNIT is not kicking on | UNIT did not kick on during the outage | UNIT cranks but will not start
    UNIT will not go on | UNIT display is dark | UNIT will not do anything | UNIT failed to start
    power is out and UNIT did not come on | buttons do nothing`,
  noHeat: `
    UNIT is not heating | no heat | UNIT will not heat up | UNIT runs but does not get hot | UNIT is blowing cold air
    the house is cold | the house is freezing | heat is not working | no hot water | not enough hot water
    the water is lukewarm | the shower is cold | hot water runs out fast | UNIT is not getting warm
    UNIT spins but no heat | food stays cold | UNIT takes forever to preheat | the heat will not come on
    UNIT is not hot enough | UNIT does not reach temperature | only cold water | why is UNIT not heating
    the heat is out | water is not getting hot | UNIT runs but the air is cold | it is freezing in here
    UNIT is blowing cool air | UNIT stays cold | UNIT tumbles but is cold | the house is 55 degrees
    showers go cold after 5 minutes | UNIT is not getting up to temp | UNIT does not heat anything
    only cold air coming out of the vents | the house will not warm up | no warm air | UNIT is not putting out heat
    clothes come out cold | UNIT is not heating the food | ran out of hot water | the water is ice cold
    UNIT not warming | UNIT runs but no heat | UNIT does not get hot | UNIT stopped heating | hot water does not last
    UNIT is on but the house is cold`,
  noCool: `
    UNIT is not cooling | UNIT is not cold | UNIT is warm | UNIT is blowing warm air | UNIT is blowing hot air
    the house will not cool down | UNIT is not getting cold | food is spoiling | the milk is warm | no cold air
    UNIT is not keeping things cold | UNIT runs but the house is still hot | ice cream is melting
    UNIT is not cold enough | UNIT is not freezing | why is UNIT not cooling | UNIT feels warm inside
    UNIT is not blowing cold | things are thawing | UNIT is too warm | UNIT can not keep up
    UNIT runs all day but it is still 80 inside | everything in UNIT is warm | UNIT is not keeping the house cool
    the house is hot | UNIT is running but not cooling | UNIT stopped cooling | warm air from the vents
    UNIT is warm but UNIT is fine | drinks are not cold | UNIT will not get cold | UNIT is 50 degrees inside
    food is going bad | it is sweltering | UNIT is not freezing anything | UNIT does not freeze`,
  noFlame: `
    the burner will not light | UNIT will not ignite | UNIT clicks but does not light | the pilot light is out
    the pilot keeps going out | the pilot will not stay lit | no flame | UNIT will not fire up | burner keeps clicking
    UNIT will not light | the pilot went out | PART clicks but no flame | one burner is not lighting
    UNIT burner just clicks | UNIT burner will not light | UNIT pilot is out | UNIT igniter keeps clicking
    burner will not ignite | UNIT tries to light but does not`,
  leak: `
    UNIT is leaking | UNIT is leaking water | leak | water on the floor by UNIT | puddle under UNIT | UNIT is dripping
    water is coming out of UNIT | water is pooling around UNIT | PLACE is flooding | UNIT flooded PLACE
    wet floor near UNIT | water everywhere | UNIT burst | water stain on the ceiling | UNIT leaks from the bottom
    water all over the floor | PART is leaking | PART is dripping | UNIT is overflowing | water under UNIT
    why is UNIT leaking | UNIT is spraying water | water is gushing | leaky UNIT
    brown spot on the ceiling after the rain | water around the base of UNIT | found water underneath UNIT
    there is water by UNIT | UNIT leaked all over | the ceiling is dripping | the floor is wet around UNIT
    water in PLACE | water is seeping from UNIT | UNIT has a leak | water is pouring out of UNIT
    water is coming through the ceiling | small leak at UNIT | water is running down the side of UNIT
    UNIT sprung a leak | wet spot | wet carpet next to UNIT | it is wet next to UNIT | damp floor beside UNIT
    water behind UNIT`,
  noise: `
    UNIT is making a noise | UNIT is making a strange noise | UNIT is loud | UNIT is noisy | UNIT is rattling | banging
    UNIT is squeaking | squealing | screeching | grinding noise | UNIT is humming | UNIT just hums | buzzing
    UNIT is popping | rumbling | knocking | thumping | clunking | whistling | clicking noise | UNIT shakes
    UNIT is vibrating | UNIT shakes violently on spin | UNIT walks across the floor | why is UNIT so loud
    loud bang when UNIT starts | gurgling | UNIT bangs during the spin cycle | UNIT hums but does not turn | wobbling
    UNIT makes a high pitched squeal | UNIT sounds like popcorn | UNIT makes a rattling noise
    UNIT makes a banging noise | UNIT is making a grinding noise | UNIT sounds like a jet engine
    UNIT is louder than usual | UNIT is humming but not grinding | scraping | crackling | whining | ticking
    UNIT is off balance | UNIT jumps around | what is the noise from UNIT | UNIT makes a racket | UNIT booms
    UNIT is squeaky | creaking | UNIT is shaky | wobbly | UNIT is making noises | groaning | UNIT is screaming`,
  smell: `
    UNIT smells | UNIT smells bad | UNIT smells musty | UNIT smells like mildew | mold in UNIT | bad smell from UNIT
    the hot water smells | the water is rusty | brown water | clothes smell after washing | UNIT reeks | funky smell
    the water is discolored | how do i get rid of the smell | moldy | the hot water is coming out rusty | rusty water
    UNIT smells like fish | UNIT has a sour smell | the water smells like rotten eggs | UNIT smells like sewage
    the water is orange | mildew | UNIT water tastes bad | the water tastes off | the ice tastes bad | UNIT smells off`,
  noDrain: `
    UNIT will not drain | UNIT is not draining | standing water in UNIT | water sitting in the bottom of UNIT
    UNIT is full of water | UNIT is clogged | water left in UNIT after the cycle | UNIT will not empty
    UNIT drains slowly | UNIT is backing up | water stays in the drum | UNIT is not pumping | the pit is filling up
    why is UNIT not draining | water in the bottom of UNIT | water will not go down
    UNIT has water in the bottom after it finishes | UNIT is stuck full of water | UNIT is not draining the water
    dirty water left in UNIT | UNIT will not PART out | UNIT is not emptying | the sink backs up`,
  noSpin: `
    UNIT will not spin | UNIT is not spinning | the drum does not turn | UNIT will not tumble | UNIT will not agitate
    the fan is not spinning | the turntable does not rotate | UNIT runs but the drum is not moving
    UNIT skips the spin cycle | UNIT fills but never spins | UNIT drum is not turning | UNIT stopped spinning
    UNIT does not spin | UNIT is not tumbling | UNIT will not go into spin | the plate does not turn
    UNIT hums but the drum does not move | the drum will not move`,
  noFill: `
    UNIT will not fill | UNIT is not filling with water | no water going into UNIT | UNIT is not getting water
    UNIT fills slowly | the water dispenser is slow | the dispenser is not working | no water from the dispenser
    water barely trickles`,
  noIce: `
    UNIT is not making ice | no ice | UNIT stopped making ice | the ice maker is not working | ice maker quit
    the ice cubes are small | ice will not come out | the ice maker is broken | why is there no ice | ice maker is slow
    no ice from UNIT | the ice maker is not making ice | ice maker stopped | UNIT will not make ice | not much ice`,
  notClean: `
    dishes are still dirty | dishes come out dirty | UNIT is not cleaning | UNIT does not get the dishes clean
    glasses are cloudy | white film on the dishes | food left on the plates | spots on the glasses
    UNIT leaves residue | the soap does not dissolve | clothes are not getting clean | gritty dishes
    dishes are coming out gross | UNIT leaves white spots | UNIT is not washing well | dishes are not getting clean
    dishes are greasy | UNIT leaves food on the dishes | streaks | UNIT is doing a bad job | UNIT cleans poorly
    foggy glasses`,
  notDry: `
    UNIT is not drying | clothes are still damp | clothes come out wet | UNIT takes forever to dry
    UNIT takes two cycles to dry | dishes are wet | UNIT takes too long | clothes are soaking wet | towels will not dry
    UNIT does not dry the dishes | i have to run UNIT twice | UNIT leaves everything wet
    clothes are still wet after an hour | dishes never dry | UNIT takes forever | clothes take hours to dry
    UNIT is not drying the clothes | UNIT gets hot but clothes stay damp | UNIT needs 3 cycles`,
  frozen: `
    UNIT is frozen | UNIT froze up | ice on UNIT | UNIT is iced over | frost is building up in UNIT | ice on the pipes
    ice buildup | UNIT is freezing the food | UNIT is too cold | UNIT is covered in ice | the coil is frozen
    frost on the back wall | UNIT is icing up | UNIT is full of frost | ice on UNIT lines | UNIT is frosting up
    lettuce is freezing in UNIT | sheet of ice in the bottom of UNIT | UNIT is a block of ice`,
  cutsOut: `
    UNIT keeps shutting off | UNIT turns on and off | UNIT is short cycling | UNIT stops mid cycle
    UNIT starts then stops | UNIT shuts off after a few minutes | UNIT keeps cutting out | UNIT will not stay on
    UNIT keeps turning off | UNIT stopped halfway | UNIT kicks on then shuts down
    UNIT cycles on and off every few minutes | UNIT fires up then quits after a minute | UNIT runs for a bit then stops
    UNIT keeps stopping | UNIT keeps restarting | UNIT shuts itself off`,
  runsOn: `
    UNIT runs constantly | UNIT will not stop running | UNIT will not shut off | UNIT keeps running
    UNIT runs all the time | UNIT never turns off | UNIT is always running | the fan will not turn off
    UNIT has been running all day | UNIT will not turn off | UNIT will not quit running | UNIT never stops
    UNIT just keeps going`,
  chirp: `
    UNIT keeps chirping | UNIT is chirping | chirp | UNIT is beeping | UNIT beeps every minute
    UNIT will not stop beeping | how do i stop UNIT from chirping | why is UNIT beeping | something is beeping
    UNIT still chirps with a new PART | UNIT chirps every 30 seconds | UNIT goes off for no reason | low PART warning
    false alarms | how do i shut up UNIT | how do i silence UNIT | how do i make UNIT stop beeping
    UNIT chirps at night | replaced PART and UNIT still chirps | UNIT keeps beeping | what does the chirping mean
    how do i stop the chirping | UNIT is going off but there is no smoke | UNIT keeps going off`,
  door: `
    UNIT will not close | UNIT will not open | the door will not latch | UNIT door is stuck | UNIT door is locked
    UNIT goes down then back up | UNIT reverses | the remote does not work | UNIT only opens halfway
    the lid will not lock | UNIT will not go down | UNIT will not go up | the door does not shut
    UNIT will not close all the way | the clicker stopped working | UNIT will not close and the light flashes
    the door will not unlock | the door does not seal | UNIT will not shut | the remote is not doing anything
    UNIT remote stopped working | can not get UNIT door open | UNIT starts to close then reverses | UNIT is stuck open
    UNIT is not closing | UNIT is not opening | UNIT stops halfway down | UNIT opens but will not close
    UNIT door will not close | keypad does not open UNIT`,
  hardWater: `
    the water is hard | the water feels hard | UNIT is not using salt | the salt level is not going down
    UNIT is not softening | UNIT is not regenerating | soap will not lather | scale on the taps | salt bridge
    the water is not soft | limescale | getting scale again | is UNIT softening the water`,
  trips: `
    UNIT trips the PART | UNIT keeps tripping the PART | PART keeps tripping | the gfci trips | PART tripped
    UNIT blows the PART | UNIT pops the PART`,
};
