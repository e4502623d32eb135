//! The fields of a request body, as the OpenAPI document describes them.

use crate::{operations::Operation, support::*};

#[derive(Debug)]
pub struct Field {
    /// As in an error's `fields`, such as `prescriptions[0].note`.
    pub path: String,
    pub schema: &'static Value,
}

impl Field {
    pub fn has_type(&self, type_name: &str) -> bool {
        let types = &self.schema["type"];
        types == type_name || types[0] == type_name
    }

    /// Returns the field in `body`, adding it as null if it is absent.
    pub fn get_value<'body>(&self, body: &'body mut Value) -> &'body mut Value {
        self.path
            .replace('[', ".")
            .split('.')
            .fold(body, |parent, key| match key {
                "0]" => &mut parent[0],
                _ => &mut parent[key],
            })
    }
}

/// Lists the fields at every depth. The first item stands for all items of an array.
pub fn list_fields(operation: &Operation) -> Vec<Field> {
    let body = &operation.get_definition()["requestBody"];
    list_children(
        "",
        resolve_schema(&body["content"]["application/json"]["schema"]),
    )
}

fn list_children(parent_path: &str, parent: &'static Value) -> Vec<Field> {
    let separator = if parent_path.is_empty() { "" } else { "." };
    let properties = parent["properties"].as_object().into_iter().flatten();
    properties
        .map(|(name, schema)| (format!("{parent_path}{separator}{name}"), schema))
        .chain(
            parent
                .get("items")
                .map(|schema| (format!("{parent_path}[0]"), schema)),
        )
        .flat_map(|(path, schema)| {
            let schema = resolve_schema(schema);
            let mut fields = list_children(&path, schema);
            fields.push(Field { path, schema });
            fields
        })
        .collect()
}

fn resolve_schema(schema: &'static Value) -> &'static Value {
    match schema["$ref"].as_str() {
        Some(reference) => DOCUMENT.pointer(reference.trim_start_matches('#')).unwrap(),
        None => schema,
    }
}
