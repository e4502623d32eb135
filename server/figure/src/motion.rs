//! The movement of one exercise.

use glam::I16Vec2;
use serde::Deserialize;

use crate::*;

const FLOOR: [[i16; 2]; 4] = [[200, 600], [760, 600], [760, 680], [200, 680]];

/// The movement of one exercise. Only the floor is drawn so far.
#[derive(Debug, Clone, Deserialize)]
pub struct Motion {}

impl Motion {
    /// The end pose, with the start pose as a silhouette and an arrow for the movement.
    pub fn render_thumbnail(&self, side: Side) -> Drawing {
        self.render_end(side)
    }

    /// The start pose.
    pub fn render_start(&self, side: Side) -> Drawing {
        self.render_end(side)
    }

    /// The end pose, with an arrow for the movement.
    pub fn render_end(&self, _side: Side) -> Drawing {
        let path = Outline {
            splines: vec![FLOOR.map(I16Vec2::from).to_vec()],
        };
        let shapes = vec![DrawingShape {
            role: ColorRole::Floor,
            shade: 0,
            path,
        }];
        Drawing {
            width: VIEW_WIDTH,
            height: VIEW_HEIGHT,
            shapes,
        }
    }

    /// Every frame of the movement.
    pub fn render_animation(&self, _side: Side) -> Animation {
        let frame = AnimationFrame {
            coordinates: FLOOR.concat(),
            draw_order: vec![0],
        };
        Animation {
            width: VIEW_WIDTH,
            height: VIEW_HEIGHT,
            is_cyclic: false,
            duration_ms: 1500,
            shapes: vec![AnimatedShape {
                role: ColorRole::Floor,
                shade: 0,
                offset: 0,
                point_count: 4,
            }],
            frames: vec![frame; 2],
        }
    }
}
